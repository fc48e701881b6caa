import type { PlayerPosition } from '@/shared/components';

export type RatedPlayer = { id: string; skill: number; position: PlayerPosition };

/** Terms in order of priority; lower is better. */
export type Cost = number[];

/** Put `first` in the position of `second` within `teams`, and the reverse. */
export function swapPlayers<Player>(teams: Player[][], first: Player, second: Player): void {
  for (const team of teams) {
    team.forEach((player, index) => {
      if (player === first) team[index] = second;
      else if (player === second) team[index] = first;
    });
  }
}

function isLowerCost(cost: Cost, otherCost: Cost): boolean {
  const differences = cost.map((term, index) => term - (otherCost[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

function listOpponentPairs<Player>(teams: Player[][]): [Player, Player][] {
  return teams.flatMap((team, teamIndex) => {
    const opponents = teams.slice(teamIndex + 1).flat();
    return team.flatMap((player) =>
      opponents.map((opponent): [Player, Player] => [player, opponent]),
    );
  });
}

/** Apply to `teams`, in place, the allowed swap that lowers the cost most, until none does. */
export function swapWhileImproving<Player>(
  teams: Player[][],
  getCost: (teams: Player[][]) => Cost,
  isAllowed: (first: Player, second: Player) => boolean,
): void {
  let bestCost = getCost(teams);
  let bestPair: [Player, Player] | undefined;
  for (const pair of listOpponentPairs(teams)) {
    if (!isAllowed(...pair)) continue;
    swapPlayers(teams, ...pair);
    const cost = getCost(teams);
    swapPlayers(teams, ...pair);
    if (isLowerCost(cost, bestCost)) [bestCost, bestPair] = [cost, pair];
  }
  if (!bestPair) return;
  swapPlayers(teams, ...bestPair);
  swapWhileImproving(teams, getCost, isAllowed);
}

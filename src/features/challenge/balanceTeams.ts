import { distributeGoalkeepers } from './balance/distributeGoalkeepers';
import { getPositionCost, getSkillCost } from './balance/costs';
import { swapWhileImproving, type RatedPlayer } from './balance/swaps';

/** Deal `players` from the highest skill down, reversing the order of teams in each round. */
function dealInSnakeOrder<Player extends RatedPlayer>(
  players: readonly Player[],
  teamCount: number,
): Player[][] {
  const sortedPlayers = [...players].sort((first, second) => second.skill - first.skill);
  const getTeamIndex = (pickIndex: number) => {
    const cycleIndex = pickIndex % (2 * teamCount);
    return Math.min(cycleIndex, 2 * teamCount - 1 - cycleIndex);
  };
  return Array.from({ length: teamCount }, (_, teamIndex) =>
    sortedPlayers.filter((_player, pickIndex) => getTeamIndex(pickIndex) === teamIndex),
  );
}

/**
 * Split `players` into `teamCount` teams whose sizes differ by at most one, with skill sums as
 * close as pair swaps can make them, and positions mixed at no cost to those sums. The order of
 * `players` decides between equally good splits.
 */
export function balanceTeams<Player extends RatedPlayer>(
  players: readonly Player[],
  teamCount: number,
): Player[][] {
  if (!Number.isInteger(teamCount) || teamCount < 1) {
    throw new RangeError(`teamCount=${teamCount} is not a positive integer`);
  }
  const teams = dealInSnakeOrder(players, teamCount);
  swapWhileImproving(teams, getSkillCost, (first, second) => first.skill !== second.skill);
  distributeGoalkeepers(teams);
  swapWhileImproving(
    teams,
    getPositionCost,
    (first, second) => first.skill === second.skill && first.position !== second.position,
  );
  return teams;
}

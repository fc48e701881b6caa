import { swapPlayers, type RatedPlayer } from './swaps';

/**
 * Give as many of `teams` a goalkeeper as swaps between equal skills allow, in place. This is a
 * bipartite matching, because one team's spare goalkeeper may reach another only through a third.
 */
export function distributeGoalkeepers<Player extends RatedPlayer>(teams: Player[][]): void {
  const goalkeepers = teams.flat().filter((player) => player.position === 'GK');
  const teamByGoalkeeper = new Map<Player, Player[]>();

  function assignGoalkeeper(team: Player[], visitedGoalkeepers: Set<Player>): boolean {
    return goalkeepers.some((goalkeeper) => {
      if (
        visitedGoalkeepers.has(goalkeeper) ||
        !team.some(({ skill }) => skill === goalkeeper.skill)
      )
        return false;
      visitedGoalkeepers.add(goalkeeper);
      const displacedTeam = teamByGoalkeeper.get(goalkeeper);
      if (displacedTeam && !assignGoalkeeper(displacedTeam, visitedGoalkeepers)) return false;
      teamByGoalkeeper.set(goalkeeper, team);
      return true;
    });
  }

  for (const team of teams) assignGoalkeeper(team, new Set());
  for (const [goalkeeper, team] of teamByGoalkeeper) {
    const replacedPlayer = team.find(({ skill }) => skill === goalkeeper.skill);
    if (replacedPlayer && !team.includes(goalkeeper))
      swapPlayers(teams, goalkeeper, replacedPlayer);
  }
}

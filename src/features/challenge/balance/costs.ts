import type { Cost, RatedPlayer } from './swaps';

type Teams = readonly (readonly RatedPlayer[])[];

const OUTFIELD_POSITIONS = ['DEF', 'MID', 'FWD'] as const;

function sumSquares(values: number[]): number {
  return values.reduce((sum, value) => sum + value * value, 0);
}

export function getSkillSum(team: readonly RatedPlayer[]): number {
  return team.reduce((sum, player) => sum + player.skill, 0);
}

/** Return the difference between the highest and the lowest skill sum. */
export function getSkillSpread(teams: Teams): number {
  const skillSums = teams.map(getSkillSum);
  return Math.max(...skillSums) - Math.min(...skillSums);
}

/** The second term makes progress while two teams share the highest or the lowest sum. */
export function getSkillCost(teams: Teams): Cost {
  return [getSkillSpread(teams), sumSquares(teams.map(getSkillSum))];
}

export function getPositionCost(teams: Teams): Cost {
  const countByTeam = (position: RatedPlayer['position']) =>
    teams.map((team) => team.filter((player) => player.position === position).length);
  const goalkeeperCounts = countByTeam('GK');
  return [
    goalkeeperCounts.filter((count) => count === 0).length,
    sumSquares(goalkeeperCounts),
    sumSquares(OUTFIELD_POSITIONS.flatMap(countByTeam)),
  ];
}

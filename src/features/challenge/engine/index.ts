export { getElapsedMs } from './clock';
export {
  ActionRejectedError,
  getSmallestTeam,
  isShootoutRequired,
  MAX_PLAYER_COUNT,
  reduceChallenge,
  type ChallengeAction,
} from './reducer';
export {
  getBestTeamId,
  getEndedMatches,
  getLatestMatch,
  getNextPairing,
  getRotation,
  getStandings,
  getWinnerId,
  hasTeam,
  SEMIFINAL_TEAM_COUNT,
  tallyTeam,
  type MatchPairing,
} from './standings';

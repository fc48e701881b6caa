export type { ChallengeActions } from './challengeActions';
export { ChallengeSync } from './ChallengeSync';
export { useChallenge } from './useChallenge';
export { useLiveChallengeIds } from './useLiveChallengeIds';

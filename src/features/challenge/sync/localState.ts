import { weakMapMemoize } from '@reduxjs/toolkit';

import type { ChallengeState } from '@/shared/api/generated';
import type { RootState } from '@/state';

import { ActionRejectedError, reduceChallenge, type ChallengeAction } from '../engine';
import { selectStoredChallenge, type StoredChallenge } from './challengeSlice';

function reduceUnlessRejected(state: ChallengeState | null, action: ChallengeAction) {
  try {
    return reduceChallenge(state, action);
  } catch (error) {
    if (error instanceof ActionRejectedError) return state;
    throw error;
  }
}

/** Returns the server's state with the queued events that it has not applied yet. */
export const getLocalState = weakMapMemoize(
  ({ snapshot, pendingEvents }: StoredChallenge): ChallengeState | null =>
    pendingEvents
      .filter((event) => event.sequenceNumber > (snapshot.sequenceNumbers[event.deviceId] ?? 0))
      .map((event) => event.action)
      .reduce(reduceUnlessRejected, snapshot.state),
);

export function selectLocalState(state: RootState, challengeId: string): ChallengeState | null {
  const challenge = selectStoredChallenge(state, challengeId);
  return challenge ? getLocalState(challenge) : null;
}

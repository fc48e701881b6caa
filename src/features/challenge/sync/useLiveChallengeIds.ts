import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useRefetchOnScreenFocus } from '@/shared/api';
import { useNow } from '@/shared/hooks';
import { useAppDispatch, useAppSelector, useSession } from '@/state';

import { useListLiveChallengesQuery } from '../api';
import { getLatestMatch } from '../engine';
import { selectStoredChallenges, viewReceived, type StoredChallenge } from './challengeSlice';
import { getLocalState } from './localState';

const LIVE_TIMEOUT_MS = 3 * 60 * 60 * 1000;
const POLLING_INTERVAL_MS = 60_000;

function isLive(challenge: StoredChallenge, now: number): boolean {
  const state = getLocalState(challenge);
  if (state === null || state.phase === 'done') return false;
  return now - Date.parse(getLatestMatch(state).startedAt) < LIVE_TIMEOUT_MS;
}

/** Returns the timeslot ids of the user's challenges in play, including ones not synced yet. */
export function useLiveChallengeIds(): string[] {
  const dispatch = useAppDispatch();
  const userId = useSession()?.userId;
  const now = useNow(POLLING_INTERVAL_MS);
  const { data, refetch } = useListLiveChallengesQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnScreenFocus(refetch);
  useEffect(() => {
    if (userId) data?.items.forEach((view) => dispatch(viewReceived({ userId, ...view })));
  }, [dispatch, userId, data]);

  return useAppSelector(
    (state) =>
      selectStoredChallenges(state)
        .filter((challenge) => isLive(challenge, now))
        .map((challenge) => challenge.snapshot.challengeId),
    shallowEqual,
  );
}

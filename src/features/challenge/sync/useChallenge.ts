import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { hasErrorCode } from '@/shared/api';
import { useAppSelector, useAppStore, useSession } from '@/state';
import { useSocket } from '@/state/socket';

import { useGetChallengeQuery } from '../api';
import { createChallengeActions } from './challengeActions';
import { accessDenied, selectStoredChallenge, viewReceived } from './challengeSlice';
import { getLocalState } from './localState';
import { watchChallenge } from './watchChallenge';

/** Fetches the challenge into the persisted slice. */
export function useChallengeFetch(timeslotId: string, isEnabled = true) {
  const { dispatch } = useAppStore();
  const userId = useSession()?.userId;
  const query = useGetChallengeQuery(isEnabled ? { timeslotId } : skipToken);
  const { currentData: view, error } = query;
  useEffect(() => {
    if (!userId) return;
    if (hasErrorCode(error, 'attendee_required')) {
      dispatch(accessDenied({ userId, challengeId: timeslotId }));
    } else if (view) {
      dispatch(viewReceived({ userId, ...view }));
    }
  }, [dispatch, userId, timeslotId, view, error]);
  return query;
}

/**
 * Returns a timeslot's challenge as this phone knows it, and keeps it live. `data` is undefined
 * until something is known; `data.state` is null before kick-off.
 */
export function useChallenge(timeslotId: string, { isEnabled = true } = {}) {
  const store = useAppStore();
  const userId = useSession()?.userId;
  const { error, isFetching, refetch } = useChallengeFetch(timeslotId, isEnabled);
  const challenge = useAppSelector((state) => selectStoredChallenge(state, timeslotId));
  const isWatching = isEnabled && challenge !== undefined;
  const socket = useSocket(isWatching);

  useEffect(
    () => (socket && userId ? watchChallenge(socket, store, userId, timeslotId) : undefined),
    [socket, store, userId, timeslotId],
  );

  const actions = useMemo(() => createChallengeActions(store, timeslotId), [store, timeslotId]);
  return {
    data: challenge && { state: getLocalState(challenge), canWrite: challenge.canWrite },
    pendingCount: challenge?.pendingEvents.length ?? 0,
    isConnected: socket !== null,
    error,
    isFetching,
    refetch,
    actions,
  };
}

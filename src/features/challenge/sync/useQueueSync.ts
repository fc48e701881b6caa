import { useEffect } from 'react';

import { useAppDispatch, useAppSelector, useSession, type RootState } from '@/state';
import { useSocket } from '@/state/socket';

import { selectStoredChallenges } from './challengeSlice';
import { sendEvent } from './sendEvent';

const RETRY_DELAY_MS = 2000;

function selectNextEvent(state: RootState) {
  return selectStoredChallenges(state).flatMap((challenge) => challenge.pendingEvents)[0];
}

/** Sends the signed-in user's queued events in order, each after the last was answered. */
export function useQueueSync(): void {
  const dispatch = useAppDispatch();
  const userId = useSession()?.userId;
  const event = useAppSelector(selectNextEvent);
  const socket = useSocket(event !== undefined);

  useEffect(() => {
    if (!socket || !event || !userId) return undefined;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const sendUntilAnswered = async () => {
      const isAnswered = await sendEvent(socket, dispatch, userId, event);
      if (isActive && !isAnswered) retryTimer = setTimeout(sendUntilAnswered, RETRY_DELAY_MS);
    };
    void sendUntilAnswered();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [socket, dispatch, userId, event]);
}

import { randomUUID } from 'expo-crypto';
import type { Socket } from 'socket.io-client';

import { baseApi, hasErrorCode, isOutcomeUnknown } from '@/shared/api';
import type { ChallengeEvent, EventAcknowledgement } from '@/shared/api/generated';
import { showError } from '@/shared/components';
import type { AppDispatch } from '@/state';
import { emitRequest } from '@/state/socket';

import { eventAnswered, eventsRenumbered } from './challengeSlice';

/** Sends a queued event and updates the queue. Returns false if it must be sent again. */
export async function sendEvent(
  socket: Socket,
  dispatch: AppDispatch,
  userId: string,
  event: ChallengeEvent,
): Promise<boolean> {
  const { type } = event.action;
  const eventName = type === 'score:tap' ? type : 'challenge:event';
  const { data, error } = await emitRequest<EventAcknowledgement>(socket, eventName, event);

  if (data) {
    dispatch(eventAnswered({ userId, event, snapshot: data.snapshot }));
    if (data.rejectionCode) showError({ code: data.rejectionCode });
    if (type !== 'score:tap') dispatch(baseApi.util.invalidateTags(['Player']));
    return true;
  }
  // After a 401 the queue waits for the same user to sign in again.
  if (isOutcomeUnknown(error) || error.status === 401) return false;
  if (hasErrorCode(error, 'sequence_gap')) {
    dispatch(eventsRenumbered({ userId, event, newDeviceId: randomUUID() }));
  } else {
    dispatch(eventAnswered({ userId, event }));
    showError(error);
  }
  return true;
}

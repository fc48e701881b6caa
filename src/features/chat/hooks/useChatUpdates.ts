import { useEffect } from 'react';

import { baseApi } from '@/shared/api';
import type { ChatMessage, MessageRemoval } from '@/shared/api/generated';
import { useAppDispatch } from '@/state';
import { useSocket } from '@/state/socket';

import { addCachedMessage, removeCachedMessage, UNREAD_TAG } from '../api';

/** Applies the socket's events for one game to the cached messages and unread counts. */
export function useChatUpdates(timeslotId: string, isEnabled = true): void {
  const dispatch = useAppDispatch();
  const socket = useSocket(isEnabled);

  useEffect(() => {
    if (!socket) return undefined;
    const handleMessage = (message: ChatMessage) => {
      if (message.timeslotId !== timeslotId) return;
      dispatch(addCachedMessage(message));
      dispatch(baseApi.util.invalidateTags([UNREAD_TAG]));
    };
    const handleRemoval = (removal: MessageRemoval) => {
      if (removal.timeslotId !== timeslotId) return;
      dispatch(removeCachedMessage(removal));
      dispatch(baseApi.util.invalidateTags([UNREAD_TAG]));
    };
    socket.on('chat:message', handleMessage).on('chat:removed', handleRemoval);
    // Fetches the messages that were sent while the socket was closed.
    dispatch(baseApi.util.invalidateTags([UNREAD_TAG, { type: 'Chat', id: timeslotId }]));
    return () => {
      socket.off('chat:message', handleMessage).off('chat:removed', handleRemoval);
    };
  }, [socket, dispatch, timeslotId]);
}

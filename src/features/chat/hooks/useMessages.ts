import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { hasErrorCode } from '@/shared/api';
import { useAppSelector, useIsOnline } from '@/state';

import { useMarkChatReadMutation, useMessagePagesInfiniteQuery } from '../api';
import { useChatUpdates } from './useChatUpdates';

/** Returns a game's messages, newest first, and marks them read while the user can see them. */
export function useMessages(timeslotId: string, { shouldMarkRead = true } = {}) {
  const query = useMessagePagesInfiniteQuery(timeslotId);
  const isForbidden = hasErrorCode(query.error, 'chat_member_required');
  const pages = isForbidden ? undefined : query.currentData?.pages;
  const messages = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  useChatUpdates(timeslotId, !isForbidden);

  const [markChatRead] = useMarkChatReadMutation();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useAppSelector((state) => state.api.config.focused);
  const isReading = shouldMarkRead && isOnline && isScreenFocused && isAppFocused;
  const readUntil = isReading ? messages?.[0]?.createdAt : undefined;
  useEffect(() => {
    if (readUntil) void markChatRead({ timeslotId, chatReadReceipt: { readUntil } });
  }, [markChatRead, timeslotId, readUntil]);

  return { messages, query, isForbidden };
}

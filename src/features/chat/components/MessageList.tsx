import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';

import type { ChatMessage } from '@/shared/api/generated';
import { colors, sizes } from '@/shared/theme';
import { useSession } from '@/state';

import { MessageBubble } from './MessageBubble';

// A reader of older messages keeps their position when a new one arrives.
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  /** Newest first. */
  messages: ChatMessage[];
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
  onPressMessage: (message: ChatMessage) => void;
};

/** An inverted list stays on the newest message when the keyboard opens; FlashList has none. */
export function MessageList({
  messages,
  isLoadingOlder,
  onLoadOlder,
  onPressMessage,
}: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const userId = useSession()?.userId;
  const newestOwnId = messages.find((message) => message.senderId === userId)?.id;
  const isNewestOwn = newestOwnId !== undefined && newestOwnId === messages[0]?.id;
  useEffect(() => {
    if (isNewestOwn) listRef.current?.scrollToOffset({ offset: 0 });
  }, [isNewestOwn, newestOwnId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          previousMessage={messages[index + 1]}
          onPress={onPressMessage}
        />
      )}
      initialNumToRender={20}
      onEndReached={onLoadOlder}
      ListFooterComponent={
        isLoadingOlder ? <ActivityIndicator color={colors.lime} className="py-4" /> : null
      }
      maintainVisibleContentPosition={VISIBLE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingVertical: 12 }}
    />
  );
}

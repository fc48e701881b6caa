import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, QueryPlaceholder, SkeletonCards } from '@/shared/components';

import { useMessages } from '../hooks/useMessages';
import { isChatMember, useUnreadMessageCount, type ChatGame } from '../hooks/useUnreadMessageCount';
import { MembersOnlyState } from './MembersOnlyState';
import { MessageBubble } from './MessageBubble';

const PREVIEW_MESSAGE_COUNT = 3;

function LatestMessages({ timeslot }: { timeslot: ChatGame }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const hiddenUnreadCount = useUnreadMessageCount(timeslot) - PREVIEW_MESSAGE_COUNT;
  const { messages, query } = useMessages(timeslot.id, { shouldMarkRead: hiddenUnreadCount <= 0 });
  const openChat = () => navigation.navigate('GameChat', { timeslotId: timeslot.id });

  if (!messages) {
    const skeleton = <SkeletonCards count={1} />;
    return <QueryPlaceholder query={query} skeleton={skeleton} errorTitle={t('loadFailed')} />;
  }
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        secondaryAction={{ label: t('empty.action'), onPress: openChat }}
      />
    );
  }
  const previewMessages = messages.slice(0, PREVIEW_MESSAGE_COUNT).reverse();
  return (
    <View className="gap-3">
      <Button
        variant="secondary"
        icon="chatbubbles-outline"
        label={hiddenUnreadCount > 0 ? t('openWithMore', { count: hiddenUnreadCount }) : t('open')}
        onPress={openChat}
      />
      <View>
        {previewMessages.map((message, index) => (
          <MessageBubble
            key={message.id}
            message={message}
            previousMessage={previewMessages[index - 1]}
            onPress={openChat}
          />
        ))}
      </View>
    </View>
  );
}

/** The Chat tab of a game: its latest messages. Writing has a screen of its own. */
export function ChatPanel({ timeslot }: { timeslot: ChatGame }) {
  return isChatMember(timeslot) ? <LatestMessages timeslot={timeslot} /> : <MembersOnlyState />;
}

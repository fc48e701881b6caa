import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useGetTimeslotQuery, type ChatMessage } from '@/shared/api/generated';
import { EmptyState, Header, QueryPlaceholder, Screen, StaleDataNotice } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { MembersOnlyState } from '../components/MembersOnlyState';
import { MessageActions } from '../components/MessageActions';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { useMessages } from '../hooks/useMessages';

export function GameChatScreen({ route, navigation }: ScreenProps<'GameChat'>) {
  const { timeslotId } = route.params;
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const { currentData: timeslot } = useGetTimeslotQuery({ timeslotId });
  const { messages, query, isForbidden } = useMessages(timeslotId);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const header = <Header title={timeslot?.title ?? timeslot?.venue.name ?? t('title')} />;

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  if (!messages) {
    return (
      <Screen header={header}>
        {isForbidden ? (
          <MembersOnlyState onViewGame={() => navigation.popTo('TimeslotDetail', { timeslotId })} />
        ) : (
          <QueryPlaceholder query={query} errorTitle={t('loadFailed')} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <MessageComposer
          timeslotId={timeslotId}
          isOrganizer={timeslot?.viewer.isOrganizer ?? false}
          autoFocus={messages.length === 0}
        />
      }
    >
      <View className="px-gutter">
        <StaleDataNotice query={query} isOnline={isOnline} />
      </View>
      {messages.length > 0 ? (
        <MessageList
          messages={messages}
          isLoadingOlder={query.isFetchingNextPage}
          onLoadOlder={loadOlderMessages}
          onPressMessage={setSelectedMessage}
        />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center p-gutter">
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </ScrollView>
      )}
      <MessageActions message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </Screen>
  );
}

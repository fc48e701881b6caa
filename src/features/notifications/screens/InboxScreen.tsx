import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchOnScreenFocus } from '@/shared/api';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  StaleDataNotice,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { useInboxPages, useMarkInboxReadMutation } from '../api';
import { InboxCard } from '../components/InboxCard';
import { PushPermissionCard } from '../components/PushPermissionCard';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const inboxQuery = useInboxPages({});
  const [markInboxRead] = useMarkInboxReadMutation();
  useRefetchOnScreenFocus(inboxQuery.refetch);

  // Opening the inbox clears the bell. The items keep their dots until the next fetch.
  const until = inboxQuery.items?.find((item) => !item.isRead)?.createdAt;
  const canMarkRead = isOnline && !inboxQuery.isFetching;
  useEffect(() => {
    if (until && canMarkRead) void markInboxRead({ inboxReadMarker: { until } });
  }, [until, canMarkRead, markInboxRead]);

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen header={<Header title={t('title')} trailing={settingsButton} />} isScrollable={false}>
      <PagedList
        items={inboxQuery.items}
        query={inboxQuery}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <InboxCard item={item} />}
        errorTitle={t('loadFailed')}
        header={
          <View className="gap-3">
            <StaleDataNotice query={inboxQuery} isOnline={isOnline} />
            {Boolean(inboxQuery.items?.length) && <PushPermissionCard />}
          </View>
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
            }}
          />
        }
      />
    </Screen>
  );
}

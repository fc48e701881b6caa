import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, PagedList, StaleDataNotice, Text } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useFeedPages } from '../api';
import { FeedCard } from './FeedCard';

const POLLING_INTERVAL_MS = 2000;

/** The moderator's list of event feeds. It scrolls by itself. */
export function ImportTab() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useFeedPages({});
  const { items: feeds, isFetching, refetch } = query;
  const shouldPoll = isOnline && !isFetching && feeds?.some((feed) => feed.isRunning);

  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setTimeout(refetch, POLLING_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [shouldPoll, refetch]);

  const addAction = {
    label: t('actions.add'),
    icon: 'add',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('AddFeed'),
  } as const;

  return (
    <PagedList
      items={feeds}
      query={query}
      errorTitle={t('loadFailed')}
      header={
        <>
          <StaleDataNotice query={query} isOnline={isOnline} />
          {Boolean(feeds?.length) && (
            <View className="flex-row items-center gap-3 pt-3">
              <Text variant="small" color="secondary" className="flex-1">
                {t('schedule')}
              </Text>
              <Button size="small" {...addAction} />
            </View>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      }
      keyExtractor={(feed) => feed.id}
      // The key keeps a recycled card from inheriting another feed's busy button.
      renderItem={({ item }) => <FeedCard key={item.id} feed={item} />}
    />
  );
}

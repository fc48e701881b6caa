import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Header, PagedList, Screen, StaleDataNotice } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { useFollowedVenuePages } from '../api';
import { VenueRow } from '../components/VenueRow';

export function FollowedVenuesScreen({ navigation }: ScreenProps<'FollowedVenues'>) {
  const { t } = useTranslation('venues');
  const isOnline = useIsOnline();
  const query = useFollowedVenuePages({});
  return (
    <Screen header={<Header title={t('follow.title')} />} isScrollable={false}>
      <PagedList
        items={query.items}
        query={query}
        header={<StaleDataNotice query={query} isOnline={isOnline} />}
        keyExtractor={(venue) => venue.id}
        renderItem={({ item }) => (
          <Card padding="rows">
            <VenueRow
              venue={item}
              onPress={() => navigation.navigate('VenueDetail', { venueId: item.id })}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('follow.emptyTitle')}
            message={t('follow.emptyMessage')}
            action={{
              label: t('follow.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </Screen>
  );
}

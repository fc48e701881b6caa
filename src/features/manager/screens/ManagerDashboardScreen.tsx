import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchOnScreenFocus } from '@/shared/api';
import {
  Button,
  Chip,
  ChipScroller,
  EmptyState,
  Footer,
  Header,
  IconButton,
  QueryBoundary,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useAppDispatch, useIsOnline } from '@/state';

import { managerApi } from '../api';
import { VenueDashboard } from '../components/VenueDashboard';

export function ManagerDashboardScreen({ navigation, route }: ScreenProps<'ManagerDashboard'>) {
  const { t } = useTranslation(['manager', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [selectedVenueId, setSelectedVenueId] = useState(route.params?.venueId);
  const query = managerApi.useListManagedVenuesQuery();
  const venues = query.data?.items ?? [];
  const venueId = (venues.find(({ id }) => id === selectedVenueId) ?? venues[0])?.id;

  function refreshDashboard() {
    // The `Timeslot` tag covers the expanded booking lists.
    dispatch(managerApi.util.invalidateTags(['ManagerDashboard', 'Series', 'Timeslot']));
    return query.refetch();
  }
  useRefetchOnScreenFocus(refreshDashboard);

  if (venueId === undefined) {
    return (
      <Screen header={<Header title={t('title')} />} onRefresh={query.refetch}>
        <QueryBoundary query={query} errorTitle={t('loadFailed')}>
          {() => (
            <EmptyState
              icon="business-outline"
              title={t('noVenues.title')}
              message={t('noVenues.message')}
              action={{
                label: t('noVenues.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
              }}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          trailing={
            <IconButton
              icon="add"
              label={t('addGame')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('CreateTimeslot', { venueId })}
            />
          }
        />
      }
      footer={
        <Footer note={!isOnline && t('common:offline.actionDisabled')}>
          <Button
            label={t('addSeries')}
            icon="repeat"
            className="flex-1"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('CreateTimeslot', { venueId, isRepeating: true })}
          />
        </Footer>
      }
      onRefresh={refreshDashboard}
    >
      <ChipScroller>
        {venues.map(({ id, name }) => (
          <View key={id} className="max-w-64">
            <Chip
              role="radio"
              label={name}
              isSelected={id === venueId}
              onPress={() => setSelectedVenueId(id)}
            />
          </View>
        ))}
      </ChipScroller>
      <VenueDashboard key={venueId} venueId={venueId} />
    </Screen>
  );
}

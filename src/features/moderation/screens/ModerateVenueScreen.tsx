import { useTranslation } from 'react-i18next';

import { VenueMapSnapshot } from '@/features/venues';
import { useGetVenueQuery } from '@/shared/api/generated';
import {
  Card,
  Footer,
  Header,
  ListRow,
  QueryBoundary,
  Screen,
  StaleDataNotice,
} from '@/shared/components';
import { joinDetails } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';
import { VenueDecisionButtons } from '../components/VenueDecisionButtons';
import { VenueHeading } from '../components/VenueHeading';
import { VenueHistory } from '../components/VenueHistory';
import { VenueManagers } from '../components/VenueManagers';

export function ModerateVenueScreen({ navigation, route }: ScreenProps<'ModerateVenue'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const isOnline = useIsOnline();
  const { venueId } = route.params;
  const venueQuery = useGetVenueQuery({ venueId });
  const recordQuery = moderationApi.useGetVenueModerationQuery({ venueId });
  const [venue, record] = [venueQuery.currentData, recordQuery.currentData];
  const data = venue && record && { venue, record };
  const query = {
    ...recordQuery,
    data,
    error: recordQuery.error ?? venueQuery.error,
    refetch: () => Promise.all([venueQuery.refetch(), recordQuery.refetch()]),
  };

  return (
    <Screen
      header={<Header title={t('venueTitle')} />}
      onRefresh={query.refetch}
      footer={
        data &&
        data.venue.status !== 'rejected' && (
          <Footer note={!isOnline && t('common:offline.actionDisabled')}>
            <VenueDecisionButtons
              key={data.venue.id}
              venue={data.venue}
              futureGameCount={data.record.futureGameCount}
            />
          </Footer>
        )
      }
    >
      <StaleDataNotice query={query} isOnline={isOnline} />
      <QueryBoundary query={query}>
        {({ venue: loadedVenue, record: { managers, actions } }) => (
          <>
            <Card padding="compact" className="gap-3">
              <VenueMapSnapshot venue={loadedVenue} />
              <VenueHeading
                venue={loadedVenue}
                details={joinDetails(
                  loadedVenue.surface && t(`common:surface.${loadedVenue.surface}`),
                  loadedVenue.cityName,
                )}
                onPress={() =>
                  navigation.navigate('VenueDetail', { venueId: loadedVenue.id }, { pop: true })
                }
              />
            </Card>
            {loadedVenue.status !== 'rejected' && (
              <Card padding="rows">
                <ListRow
                  icon="create-outline"
                  title={t('edit.title')}
                  subtitle={joinDetails(loadedVenue.timeZone, loadedVenue.currency)}
                  onPress={() => navigation.navigate('EditVenue', { venueId: loadedVenue.id })}
                />
              </Card>
            )}
            {['approved', 'verified'].includes(loadedVenue.status) && (
              <VenueManagers venue={loadedVenue} managers={managers} />
            )}
            <VenueHistory actions={actions} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { useGameSearchPages } from '@/features/games';
import { hasErrorCode, useRefetchOnScreenFocus } from '@/shared/api';
import { Button, Footer, Header, Screen, StaleDataNotice, Text } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { venuesApi } from '../api';
import { FollowVenueButton } from '../components/FollowVenueButton';
import { ShareVenueButton } from '../components/ShareVenueButton';
import { VenueActions } from '../components/VenueActions';
import { VenueFacts } from '../components/VenueFacts';
import { VenueGames } from '../components/VenueGames';
import { VenueHero } from '../components/VenueHero';
import { VenueManagementRows } from '../components/VenueManagementRows';
import { VenueMapSnapshot } from '../components/VenueMapSnapshot';
import { VenuePlaceholderScreen } from '../components/VenuePlaceholderScreen';
import { VenueReviewNotice } from '../components/VenueReviewNotice';

const GAME_PAGE_SIZE = 6;

export function VenueDetailScreen({ navigation, route }: ScreenProps<'VenueDetail'>) {
  const { t } = useTranslation(['venues', 'common']);
  const isOnline = useIsOnline();
  const venueQuery = venuesApi.useGetVenueQuery({ venueId: route.params.venueId });
  const venue = venueQuery.currentData;
  // After a merge the response carries the surviving venue's id.
  const gamesQuery = useGameSearchPages({
    venueId: venue?.id ?? route.params.venueId,
    limit: GAME_PAGE_SIZE,
  });

  const refetchAll = () => Promise.all([venueQuery.refetch(), gamesQuery.refetch()]);
  useRefetchOnScreenFocus(refetchAll);

  if (!venue || hasErrorCode(venueQuery.error, 'venue_not_found')) {
    return <VenuePlaceholderScreen query={{ ...venueQuery, refetch: refetchAll }} />;
  }

  const { canCreateTimeslot } = venue.viewer;
  function getFooterNote() {
    if (!canCreateTimeslot) return t('createGame.unavailable');
    return !isOnline && t('common:offline.actionDisabled');
  }

  return (
    <Screen
      header={
        <Header
          isOverlay
          trailing={
            canCreateTimeslot && (
              <>
                <FollowVenueButton venue={venue} />
                <ShareVenueButton venue={venue} />
              </>
            )
          }
        />
      }
      hero={<VenueHero venue={venue} />}
      onRefresh={refetchAll}
      footer={
        <Footer note={getFooterNote()}>
          <Button
            label={t('createGame.action')}
            icon="add"
            className="flex-1"
            isDisabled={!canCreateTimeslot || !isOnline}
            onPress={() => navigation.navigate('CreateTimeslot', { venueId: venue.id })}
          />
        </Footer>
      }
    >
      <StaleDataNotice query={{ ...venueQuery, refetch: refetchAll }} isOnline={isOnline} />
      <VenueReviewNotice venue={venue} />
      <VenueFacts venue={venue} />
      <VenueActions venue={venue} />
      {canCreateTimeslot ? <VenueGames query={gamesQuery} /> : <VenueMapSnapshot venue={venue} />}
      <VenueManagementRows venue={venue} />
      {venue.credit && (
        <Text variant="caption" color="secondary" className="text-center">
          {t('credit', { credit: venue.credit })}
        </Text>
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerConfigQuery, type VenueDetail } from '@/shared/api/generated';
import { Card, ListRow, showSuccess } from '@/shared/components';

import { venuesApi } from '../api';
import { VenuePhotosSheet } from '../photos/VenuePhotosSheet';
import { MessageSheet } from './MessageSheet';

/** What the viewer can do for the venue itself, as a claimant, manager, creator or moderator. */
export function VenueManagementRows({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'claim' | 'photos' | null>(null);
  const [claimVenue] = venuesApi.useClaimVenueMutation();
  const { data: config } = useGetServerConfigQuery();
  const { isManager, hasOpenClaim, canModerate, canCreateTimeslot } = venue.viewer;
  const canClaim = canCreateTimeslot && !isManager && !canModerate;
  const canEditPhotos = venue.viewer.canEditPhotos && config?.isPhotosEnabled !== false;
  if (!canClaim && !isManager && !canEditPhotos && !canModerate) return null;

  async function sendClaim(message: string) {
    const result = await claimVenue({ venueId: venue.id, venueClaimCreation: { message } });
    if (!result.error) showSuccess(t('claim.done'));
    return result;
  }

  const closeSheet = () => setOpenSheet(null);
  return (
    <Card padding="rows">
      {isManager && (
        <ListRow
          icon="stats-chart-outline"
          title={t('manage')}
          onPress={() => navigation.navigate('ManagerDashboard', { venueId: venue.id })}
        />
      )}
      {canEditPhotos && (
        <ListRow
          icon="images-outline"
          title={t('photos.manage')}
          onPress={() => setOpenSheet('photos')}
        />
      )}
      {canModerate && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('moderate')}
          onPress={() => navigation.navigate('ModerateVenue', { venueId: venue.id }, { pop: true })}
        />
      )}
      {canClaim && (
        <ListRow
          icon={hasOpenClaim ? 'time-outline' : 'business-outline'}
          title={t(hasOpenClaim ? 'claim.sentTitle' : 'claim.rowTitle')}
          subtitle={t(hasOpenClaim ? 'claim.sentSubtitle' : 'claim.rowSubtitle')}
          onPress={hasOpenClaim ? undefined : () => setOpenSheet('claim')}
        />
      )}
      <VenuePhotosSheet venue={venue} isOpen={openSheet === 'photos'} onClose={closeSheet} />
      <MessageSheet
        isOpen={openSheet === 'claim'}
        onClose={closeSheet}
        title={t('claim.title')}
        message={t('claim.message')}
        confirmLabel={t('claim.send')}
        field={{ label: t('claim.field'), placeholder: t('claim.placeholder') }}
        onSubmit={sendClaim}
      />
    </Card>
  );
}

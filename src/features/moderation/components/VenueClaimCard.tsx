import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageSheet } from '@/features/venues';
import type { OpenVenueClaim } from '@/shared/api/generated';
import {
  Badge,
  Button,
  Card,
  PlayerRow,
  showMutationResult,
  showSuccess,
  Text,
} from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';
import { VenueHeading } from './VenueHeading';

export function VenueClaimCard({ claim }: { claim: OpenVenueClaim }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);
  const [approveVenueClaim] = moderationApi.useApproveVenueClaimMutation();
  const [rejectVenueClaim] = moderationApi.useRejectVenueClaimMutation();
  const { id: claimId, venue, claimant } = claim;
  const name = claimant.displayName;

  async function declineClaim(reason: string) {
    const result = await rejectVenueClaim({ claimId, claimRejection: { reason } });
    if (!result.error) showSuccess(t('claims.declined'));
    return result;
  }

  const buttonProps = { size: 'small', className: 'grow', isDisabled: !isOnline } as const;
  return (
    <Card padding="compact" accessibilityLabel={venue.name} className="gap-3">
      <VenueHeading
        venue={venue}
        details={joinDetails(venue.cityName, formatRelativeTime(claim.createdAt))}
        onPress={() => navigation.navigate('ModerateVenue', { venueId: venue.id })}
      />
      <View className="gap-1 rounded-control bg-screen px-3 pb-3 pt-2">
        <PlayerRow
          name={name}
          photoUrl={claimant.photoUrl}
          subtitle={claimant.email ?? undefined}
          accessory={
            !claim.isEmailVerified && <Badge label={t('claims.unconfirmedEmail')} color="warning" />
          }
        />
        <Text variant="small">{claim.message}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={t('claims.decline')}
          variant="danger"
          onPress={() => setIsDeclineSheetOpen(true)}
        />
        <Button
          {...buttonProps}
          label={t('claims.approve')}
          onPress={() =>
            showMutationResult(
              approveVenueClaim({ claimId }),
              t('claims.approved', { name, venueName: venue.name }),
            )
          }
        />
      </View>
      <MessageSheet
        isOpen={isDeclineSheetOpen}
        onClose={() => setIsDeclineSheetOpen(false)}
        title={t('claims.declineTitle')}
        message={t('claims.declineMessage', { name })}
        confirmLabel={t('claims.declineConfirm')}
        isDestructive
        field={{ label: t('reason') }}
        onSubmit={declineClaim}
      />
    </Card>
  );
}

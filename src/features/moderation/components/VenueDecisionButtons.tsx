import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageSheet } from '@/features/venues';
import type { VenueSummary } from '@/shared/api/generated';
import { Button, showMutationResult, showSuccess } from '@/shared/components';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';
import { MergeVenueSheets } from './MergeVenueSheets';

type VenueDecisionButtonsProps = { venue: VenueSummary; futureGameCount?: number };

/** Reject and Merge, and Approve while the venue is pending. */
export function VenueDecisionButtons({ venue, futureGameCount = 0 }: VenueDecisionButtonsProps) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'reject' | 'merge' | null>(null);
  const [approveVenue] = moderationApi.useApproveVenueMutation();
  const [rejectVenue] = moderationApi.useRejectVenueMutation();
  const { id: venueId, name, status } = venue;

  async function sendRejection(reason: string) {
    const result = await rejectVenue({
      venueId,
      venueRejection: { reason, expectedStatus: status },
    });
    if (!result.error) showSuccess(t('reject.done', { name }));
    return result;
  }

  const closeSheet = () => setOpenSheet(null);
  const buttonProps = { size: 'small', className: 'grow', isDisabled: !isOnline } as const;
  return (
    <View className="grow flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label={t('actions.reject')}
        variant="danger"
        onPress={() => setOpenSheet('reject')}
      />
      <Button
        {...buttonProps}
        label={t('actions.merge')}
        variant="secondary"
        onPress={() => setOpenSheet('merge')}
      />
      {status === 'pending' && (
        <Button
          {...buttonProps}
          label={t('actions.approve')}
          onPress={() => showMutationResult(approveVenue({ venueId }), t('approve.done', { name }))}
        />
      )}
      <MessageSheet
        isOpen={openSheet === 'reject'}
        onClose={closeSheet}
        title={t('reject.title')}
        message={
          futureGameCount > 0
            ? t('reject.messageWithGames', { name, count: futureGameCount })
            : t('reject.message', { name })
        }
        confirmLabel={t('reject.confirm')}
        isDestructive
        field={{ label: t('reason'), placeholder: t('reject.placeholder') }}
        onSubmit={sendRejection}
      />
      <MergeVenueSheets venue={venue} isOpen={openSheet === 'merge'} onClose={closeSheet} />
    </View>
  );
}

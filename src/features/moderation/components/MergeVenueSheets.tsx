import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VenueRow, VenueSearchSheet } from '@/features/venues';
import type { VenueSearchResult, VenueSummary } from '@/shared/api/generated';
import { ConfirmSheet, showMutationResult, Toggle } from '@/shared/components';

import { moderationApi } from '../api';

type MergeVenueSheetsProps = { venue: VenueSummary; isOpen: boolean; onClose: () => void };

/** Chooses the surviving venue, then confirms the merge. */
export function MergeVenueSheets({ venue, isOpen, onClose }: MergeVenueSheetsProps) {
  const { t } = useTranslation('moderation');
  const [target, setTarget] = useState<VenueSearchResult | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [transferManagers, setTransferManagers] = useState(false);
  const [mergeVenue] = moderationApi.useMergeVenueMutation();

  function selectTarget(selectedVenue: VenueSearchResult) {
    onClose();
    setTarget(selectedVenue);
    setIsConfirming(true);
  }

  async function confirmMerge(targetVenue: VenueSummary) {
    const venueMerge = {
      targetVenueId: targetVenue.id,
      transferManagers,
      expectedStatus: venue.status,
    };
    await showMutationResult(
      mergeVenue({ venueId: venue.id, venueMerge }),
      t('merge.done', { name: targetVenue.name }),
    );
    setIsConfirming(false);
  }

  return (
    <>
      <VenueSearchSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('merge.chooseTitle')}
        origin={venue}
        excludedVenueId={venue.id}
        onSelect={selectTarget}
      />
      {target && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('merge.title')}
          message={t('merge.message', { source: venue.name, target: target.name })}
          confirmLabel={t('merge.confirm')}
          onConfirm={() => confirmMerge(target)}
        >
          <View className="rounded-card bg-screen px-3 py-1.5">
            <VenueRow venue={target} />
          </View>
          {venue.status === 'verified' && (
            <Toggle
              label={t('merge.transfer')}
              description={t('merge.transferDescription')}
              value={transferManagers}
              onChange={setTransferManagers}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}

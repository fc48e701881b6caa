import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail, TimeslotManagement } from '@/shared/api/generated';
import { ConfirmSheet, showError, showInfo, Toggle } from '@/shared/components';
import { useFormatters } from '@/shared/format';

import { organizeApi } from '../api';

type CancelSheetProps = {
  timeslot: TimeslotDetail;
  management: TimeslotManagement;
  isOpen: boolean;
  onClose: () => void;
};

export function CancelSheet({ timeslot, management, isOpen, onClose }: CancelSheetProps) {
  const { t } = useTranslation('organize');
  const { formatMoney } = useFormatters();
  const [cancelTimeslot] = organizeApi.useCancelTimeslotMutation();
  const [cancelSeries] = organizeApi.useCancelSeriesMutation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const { series, takingsMinor } = management;
  const scope = includesFollowing ? 'following' : 'one';
  const amount = formatMoney(takingsMinor, timeslot);

  function closeSheet(): void {
    setIncludesFollowing(false);
    onClose();
  }

  async function confirmCancellation(): Promise<void> {
    const { error } =
      series && includesFollowing
        ? await cancelSeries({ seriesId: series.id, seriesScope: { fromTimeslotId: timeslot.id } })
        : await cancelTimeslot({ timeslotId: timeslot.id });
    if (error) return showError(error);
    showInfo(t(`cancel.${scope}.done`));
    closeSheet();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('cancel.title')}
      message={takingsMinor > 0 ? t('cancel.paidMessage', { amount }) : t('cancel.message')}
      confirmLabel={t(`cancel.${scope}.confirm`)}
      cancelLabel={t('cancel.keep')}
      onConfirm={confirmCancellation}
      isDestructive
    >
      {series && timeslot.viewer.canEdit && (
        <Toggle
          label={t('cancel.includeFollowing')}
          description={t('cancel.includeFollowingDescription')}
          value={includesFollowing}
          onChange={setIncludesFollowing}
        />
      )}
    </ConfirmSheet>
  );
}

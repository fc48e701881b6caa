import { useTranslation } from 'react-i18next';

import type { Booking } from '@/shared/api/generated';
import { ConfirmSheet, showError, showInfo } from '@/shared/components';
import { useFormatters, type CurrencyFields } from '@/shared/format';

import { organizeApi } from '../api';

type RemoveAttendeeSheetProps = {
  timeslotId: string;
  booking: Booking;
  currencyFields: CurrencyFields;
  isOpen: boolean;
  onClose: () => void;
};

export function RemoveAttendeeSheet({
  timeslotId,
  booking,
  currencyFields,
  isOpen,
  onClose,
}: RemoveAttendeeSheetProps) {
  const { t } = useTranslation(['organize', 'common']);
  const { formatMoney } = useFormatters();
  const [removeAttendee] = organizeApi.useRemoveAttendeeMutation();
  const { userId, guestCount, paidMinor } = booking;
  const name = booking.displayName || t('common:formerPlayer');
  const sentences = [
    t('remove.message'),
    guestCount > 0 && t('remove.guests', { count: guestCount }),
    paidMinor > 0 && t('remove.refund', { amount: formatMoney(paidMinor, currencyFields) }),
  ];

  async function confirmRemoval(): Promise<void> {
    const { error } = await removeAttendee({ timeslotId, userId });
    if (error) return showError(error);
    onClose();
    showInfo(t('remove.done', { name }));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('remove.title', { name })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('remove.confirm')}
      onConfirm={confirmRemoval}
      isDestructive
    />
  );
}

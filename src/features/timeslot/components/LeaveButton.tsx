import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Button, ConfirmSheet, showError, showInfo } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useLazyGetTimeslotQuery, useLeaveTimeslotMutation } from '../api';

function getBookingKind({ state, isOffer }: TimeslotDetail['viewer']) {
  if (state === 'held') return isOffer ? 'offer' : 'hold';
  return state === 'waitlisted' ? 'waitlist' : 'spot';
}

export function LeaveButton({
  timeslot,
  className,
}: {
  timeslot: TimeslotDetail;
  className?: string;
}) {
  const { t } = useTranslation('timeslot');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [fetchTimeslot] = useLazyGetTimeslotQuery();
  const [leaveTimeslot] = useLeaveTimeslotMutation();
  const { guests, paidMinor, refundMinor } = timeslot.viewer;
  const bookingKind = getBookingKind(timeslot.viewer);

  const consequences = [t(`leave.${bookingKind}.message`)];
  if (guests.length > 0) consequences.push(t('leave.guests', { count: guests.length }));
  if (refundMinor > 0)
    consequences.push(t('leave.refund', { amount: formatMoney(refundMinor, timeslot) }));
  else if (paidMinor > 0)
    consequences.push(t('leave.noRefund', { amount: formatMoney(paidMinor, timeslot) }));

  async function openSheet(): Promise<void> {
    // The refund depends on the time, so the sheet must not quote a cached one.
    const result = paidMinor > 0 ? await fetchTimeslot({ timeslotId: timeslot.id }) : undefined;
    if (result?.error) showError(result.error);
    else setIsSheetOpen(true);
  }

  async function confirmLeave(): Promise<void> {
    const { error } = await leaveTimeslot({ timeslotId: timeslot.id });
    if (error) return showError(error);
    setIsSheetOpen(false);
    showInfo(t(`leave.${bookingKind}.done`));
  }

  return (
    <>
      <Button
        label={t(`leave.${bookingKind}.action`)}
        variant="danger"
        className={className}
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`leave.${bookingKind}.title`)}
        message={consequences.join(' ')}
        confirmLabel={t(`leave.${bookingKind}.confirm`)}
        cancelLabel={t('leave.stay')}
        onConfirm={confirmLeave}
        isDestructive
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Notice } from '@/shared/components';

import { HoldCountdown } from './HoldCountdown';

interface StatusNoticeProps {
  timeslot: TimeslotDetail;
  fetchedAt: number | undefined;
  onHoldExpire: () => unknown;
}

/** The game's state if it is over, else the viewer's own booking. */
export function StatusNotice({ timeslot, fetchedAt, onHoldExpire }: StatusNoticeProps) {
  const { t } = useTranslation('timeslot');
  const { viewer, status, cancellationReason } = timeslot;

  if (status === 'cancelled') {
    const sentences = [t(`cancelled.${cancellationReason ?? 'organizer'}`)];
    if (timeslot.priceMinor) sentences.push(t('cancelled.refunds'));
    return <Notice tone="error" icon="close-circle" message={sentences.join(' ')} />;
  }
  if (status === 'finished')
    return <Notice tone="neutral" icon="flag-outline" message={t('finished')} />;
  if (viewer.holdExpiresAt !== null) {
    return (
      <HoldCountdown
        label={
          viewer.isOffer ? t('hold.offered') : t('hold.held', { count: 1 + viewer.guests.length })
        }
        expiresAt={viewer.holdExpiresAt}
        serverTime={timeslot.serverTime}
        fetchedAt={fetchedAt}
        onExpire={onHoldExpire}
      />
    );
  }
  if (viewer.state === 'going') {
    const count = viewer.guests.length;
    return (
      <Notice tone="success" message={count > 0 ? t('goingWithGuests', { count }) : t('going')} />
    );
  }
  if (viewer.state === 'waitlisted') {
    const position = t('waitlistPosition', { position: viewer.waitlistPosition });
    const outcome = t(
      timeslot.priceMinor && !viewer.isOrganizer ? 'waitlistOutcome.paid' : 'waitlistOutcome.free',
    );
    return <Notice tone="warning" icon="hourglass-outline" message={`${position} ${outcome}`} />;
  }
  if (viewer.state === 'refunded')
    return <Notice icon="return-down-back" message={t('refunded')} />;
  return null;
}

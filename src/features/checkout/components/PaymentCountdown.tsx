import { useTranslation } from 'react-i18next';

import { HoldCountdown } from '@/features/timeslot';
import type { PaymentDetail } from '@/shared/api/generated';

export function PaymentCountdown({
  payment,
  fetchedAt,
}: {
  payment: PaymentDetail;
  fetchedAt: number | undefined;
}) {
  const { t } = useTranslation('timeslot');
  if (payment.holdExpiresAt === null) return null;
  return (
    <HoldCountdown
      label={t('hold.held', { count: payment.spotCount })}
      expiresAt={payment.holdExpiresAt}
      serverTime={payment.serverTime}
      fetchedAt={fetchedAt}
    />
  );
}

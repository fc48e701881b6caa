import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { PaymentDetail } from '@/shared/api/generated';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { OrderSummary } from './OrderSummary';
import { Outcome } from './Outcome';
import { PaymentCountdown } from './PaymentCountdown';

const SUCCESS_DURATION_MS = 4_000;

interface OutcomeProps {
  payment: PaymentDetail;
  onClose: () => void;
}

export function PaymentSucceeded({
  payment,
  onClose,
}: {
  payment?: PaymentDetail;
  onClose: () => void;
}) {
  const { t } = useTranslation('checkout');
  const { haptics } = useAdapters();
  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    haptics.playNotification('success');
    const timer = setTimeout(() => handleTimeout(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics]);

  return (
    <Outcome
      icon="checkmark"
      color="lime"
      title={t('paid.title')}
      message={t('paid.message')}
      action={{ label: t('backToGame'), onPress: onClose }}
    >
      {payment && <OrderSummary payment={payment} />}
    </Outcome>
  );
}

export function PaymentProcessing({
  payment,
  fetchedAt,
  onClose,
}: OutcomeProps & { fetchedAt: number | undefined }) {
  const { t } = useTranslation('checkout');
  return (
    <>
      <PaymentCountdown payment={payment} fetchedAt={fetchedAt} />
      <Outcome
        color="lime"
        title={t('processing.title')}
        message={t(payment.holdExpiresAt ? 'processing.message' : 'processing.lateMessage')}
        secondaryAction={{ label: t('backToGame'), onPress: onClose }}
      >
        <OrderSummary payment={payment} />
      </Outcome>
    </>
  );
}

export function PaymentRefunded({ payment, onClose }: OutcomeProps) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const amount = formatMoney(payment.amountMinor, payment);
  return (
    <Outcome
      icon="return-down-back"
      color="cyan"
      title={t(payment.status === 'refunded' ? 'refund.confirmedTitle' : 'refund.pendingTitle', {
        amount,
      })}
      message={`${t(`refundReason.${payment.refundReason ?? 'late'}`)} ${t('refund.delay')}`}
      action={{ label: t('backToGame'), onPress: onClose }}
    >
      <OrderSummary payment={payment} />
    </Outcome>
  );
}

export function HoldExpired({
  onRestart,
  onClose,
}: {
  onRestart: () => Promise<void>;
  onClose: () => void;
}) {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  return (
    <Outcome
      icon="timer-outline"
      color="warning"
      title={t('expired.title')}
      message={t('expired.message')}
      action={{ label: t('expired.restart'), isDisabled: !isOnline, onPress: onRestart }}
      secondaryAction={{ label: t('backToGame'), onPress: onClose }}
    />
  );
}

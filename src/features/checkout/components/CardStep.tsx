import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/shared/api/generated';
import { EmptyState, Notice } from '@/shared/components';

import type { CheckoutController } from '../hooks/useCheckout';
import { CardForm } from './CardForm';
import { OrderSummary } from './OrderSummary';
import { PaymentCountdown } from './PaymentCountdown';
import { RefundTerms } from './RefundTerms';

export function CardStep({
  payment,
  checkout,
}: {
  payment: PaymentDetail;
  checkout: CheckoutController;
}) {
  const { t } = useTranslation(['checkout', 'common']);
  const { paymentQuery } = checkout;
  const isProcessing = payment.checkoutState === 'processing';
  // The processor was unreachable when this payment was opened.
  const hasNoForm = payment.checkoutState === 'awaiting_card' && payment.formUrl === null;

  return (
    <>
      <PaymentCountdown payment={payment} fetchedAt={paymentQuery.fulfilledTimeStamp} />
      <OrderSummary payment={payment} />
      {isProcessing && <Notice icon="hourglass-outline" message={t('processing.notice')} />}
      {checkout.isAfterDecline && !isProcessing && <Notice tone="error" message={t('declined')} />}
      {hasNoForm ? (
        <EmptyState
          icon="card-outline"
          title={t('form.loadFailed')}
          action={{
            label: t('common:actions.retry'),
            icon: 'refresh',
            onPress: checkout.startAttempt,
          }}
        />
      ) : (
        <CardForm
          key={checkout.formUrl}
          url={checkout.formUrl}
          isExpanded={isProcessing}
          onPageLoad={paymentQuery.refetch}
        />
      )}
      <RefundTerms payment={payment} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api';
import {
  Header,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  SkeletonCards,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { CardStep } from '../components/CardStep';
import {
  HoldExpired,
  PaymentProcessing,
  PaymentRefunded,
  PaymentSucceeded,
} from '../components/PaymentOutcomes';
import { StartFailure } from '../components/StartFailure';
import { useCheckout } from '../hooks/useCheckout';

function CheckoutContent({ timeslotId, onClose }: { timeslotId: string; onClose: () => void }) {
  const { t } = useTranslation('checkout');
  const checkout = useCheckout(timeslotId);
  const { paymentQuery, startError } = checkout;
  const payment = paymentQuery.data;

  if (hasErrorCode(startError, 'already_going')) return <PaymentSucceeded onClose={onClose} />;
  if (startError)
    return <StartFailure timeslotId={timeslotId} checkout={checkout} onClose={onClose} />;
  if (payment === undefined) {
    return (
      <QueryPlaceholder
        query={paymentQuery}
        skeleton={<SkeletonCards />}
        errorTitle={t('startFailed')}
      />
    );
  }

  switch (payment.checkoutState) {
    case 'awaiting_card':
    case 'declined':
      return <CardStep payment={payment} checkout={checkout} />;
    case 'processing':
      if (checkout.formUrl) return <CardStep payment={payment} checkout={checkout} />;
      return (
        <PaymentProcessing
          payment={payment}
          fetchedAt={paymentQuery.fulfilledTimeStamp}
          onClose={onClose}
        />
      );
    case 'hold_expired':
      return <HoldExpired onRestart={checkout.startAttempt} onClose={onClose} />;
    case 'refunded':
      return <PaymentRefunded payment={payment} onClose={onClose} />;
    case 'paid':
      return <PaymentSucceeded payment={payment} onClose={onClose} />;
  }
}

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  const { timeslotId } = route.params;
  const returnToGame = () => navigation.popTo('TimeslotDetail', { timeslotId });

  return (
    <Screen header={<Header title={t('title')} leading="close" onBack={returnToGame} />}>
      {!isOnline && <OfflineBanner message={t('offline')} />}
      <CheckoutContent timeslotId={timeslotId} onClose={returnToGame} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { useJoinTimeslotMutation } from '@/features/timeslot';
import { hasErrorCode, isApiError } from '@/shared/api';
import { showError } from '@/shared/components';
import { translateError } from '@/shared/i18n';

import type { CheckoutController } from '../hooks/useCheckout';
import { Outcome } from './Outcome';

interface StartFailureProps {
  timeslotId: string;
  checkout: CheckoutController;
  onClose: () => void;
}

export function StartFailure({ timeslotId, checkout, onClose }: StartFailureProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const [joinTimeslot] = useJoinTimeslotMutation();
  const { startError, guests } = checkout;
  const closeAction = { label: t('backToGame'), onPress: onClose };

  async function joinWaitlist(): Promise<void> {
    const { error } = await joinTimeslot({ timeslotId, bookingRequest: { guests } });
    if (hasErrorCode(error, 'payment_required')) return checkout.startAttempt();
    if (error) showError(error);
    else onClose();
  }

  if (hasErrorCode(startError, 'timeslot_full') || hasErrorCode(startError, 'not_enough_spots')) {
    return (
      <Outcome
        icon="people-outline"
        color="errorText"
        title={t('soldOut.title')}
        message={`${translateError(startError)} ${t('soldOut.message')}`}
        action={{ label: t('soldOut.joinWaitlist'), onPress: joinWaitlist }}
        secondaryAction={closeAction}
      />
    );
  }

  const isRefusal = isApiError(startError) && startError.status >= 400 && startError.status < 500;
  return (
    <Outcome
      icon={isRefusal ? 'alert-circle-outline' : 'cloud-outline'}
      color="warning"
      title={t('startFailed')}
      message={translateError(startError)}
      action={
        isRefusal
          ? undefined
          : {
              label: t('common:actions.retry'),
              icon: 'refresh',
              onPress: checkout.resumeOrStartAttempt,
            }
      }
      secondaryAction={closeAction}
    />
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  getBookingTags,
  useLazyGetTimeslotQuery,
  useStartCheckoutMutation,
} from '@/features/timeslot';
import { api, useGetPaymentQuery, type GuestInput } from '@/shared/api/generated';
import { useAppDispatch, useIsOnline } from '@/state';

const POLLING_INTERVAL_MS = 2_000;

interface Attempt {
  paymentId?: string;
  error?: unknown;
  isAfterDecline?: boolean;
  /** The server forgets them when a hold expires, and a new hold should include them. */
  guests?: GuestInput[];
}

/** Opens or resumes the viewer's payment for a timeslot, and polls the server for its result. */
export function useCheckout(timeslotId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [fetchTimeslot] = useLazyGetTimeslotQuery();
  const [startCheckout] = useStartCheckoutMutation();
  const [attempt, setAttempt] = useState<Attempt>({});

  const paymentArgs = attempt.paymentId ? { paymentId: attempt.paymentId } : skipToken;
  const checkoutState =
    api.endpoints.getPayment.useQueryState(paymentArgs).currentData?.checkoutState;
  const isFinal = checkoutState === 'paid' || checkoutState === 'refunded';
  const paymentQuery = useGetPaymentQuery(paymentArgs, {
    pollingInterval: isOnline && !isFinal ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  // The server stops sending the URL once a card is submitted, but 3-D Secure runs in the same page.
  const [lastForm, setLastForm] = useState<{ paymentId: string; url: string }>();
  const payment = paymentQuery.data;
  if (payment?.formUrl && payment.formUrl !== lastForm?.url)
    setLastForm({ paymentId: payment.id, url: payment.formUrl });
  const isLastFormCurrent =
    lastForm?.paymentId === payment?.id && payment?.checkoutState !== 'declined';

  async function createAttempt(): Promise<Attempt> {
    const { data, error } = await startCheckout({
      timeslotId,
      bookingRequest: { guests: attempt.guests },
    });
    return {
      paymentId: data?.paymentId,
      error,
      guests: attempt.guests,
      isAfterDecline: checkoutState === 'declined',
    };
  }

  /** Prefers an unfinished payment, since a second one could charge the card twice. */
  async function findOrCreateAttempt(): Promise<Attempt> {
    const { data: timeslot, error } = await fetchTimeslot({ timeslotId });
    if (error || timeslot === undefined) return { ...attempt, error };
    const { pendingPaymentId, guests } = timeslot.viewer;
    const nextAttempt = pendingPaymentId ? { paymentId: pendingPaymentId } : await createAttempt();
    return guests.length > 0 ? { ...nextAttempt, guests } : nextAttempt;
  }

  const startAttempt = () => createAttempt().then(setAttempt);
  const resumeOrStartAttempt = () => findOrCreateAttempt().then(setAttempt);

  const handleMount = useEffectEvent(resumeOrStartAttempt);
  useEffect(() => void handleMount(), []);

  const handleStateChange = useEffectEvent(() => {
    // The processor accepts no second card for a declined payment.
    if (checkoutState === 'declined') void startAttempt();
    if (isFinal || checkoutState === 'hold_expired')
      dispatch(api.util.invalidateTags(getBookingTags(timeslotId)));
  });
  useEffect(() => handleStateChange(), [checkoutState]);

  return {
    paymentQuery,
    formUrl: isLastFormCurrent ? lastForm?.url : undefined,
    /** Why no payment could be opened. */
    startError: attempt.error,
    isAfterDecline: attempt.isAfterDecline === true || checkoutState === 'declined',
    guests: attempt.guests,
    startAttempt,
    resumeOrStartAttempt,
  };
}

export type CheckoutController = ReturnType<typeof useCheckout>;

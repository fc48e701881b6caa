import type { PaymentDetail } from '@/shared/api/generated';

export function buildPayment(overrides: Partial<PaymentDetail> = {}): PaymentDetail {
  return {
    id: 'payment-id',
    timeslot: {
      id: 'timeslot-id',
      title: 'Mixed 5-a-side',
      kind: 'pickup',
      venueName: 'Haggerston Park',
      start: '2030-01-15T19:00:00+00:00',
    },
    amountMinor: 650,
    currency: 'GBP',
    currencyDecimals: 2,
    spotCount: 1,
    status: 'pending',
    refundReason: null,
    createdAt: '2030-01-10T12:00:00Z',
    refundedAt: null,
    checkoutState: 'awaiting_card',
    formUrl: 'https://processor.example/form',
    holdExpiresAt: '2030-01-10T12:10:00Z',
    serverTime: '2030-01-10T12:00:00Z',
    ...overrides,
  };
}

import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPayment } from '../../../../test/builders/payment';
import { buildTimeslotDetail } from '../../../../test/builders/timeslot';
import { CheckoutScreen } from './CheckoutScreen';

function stubStart(paymentId = 'payment-id') {
  return stubEndpoint('startCheckout', { paymentId });
}

function renderCheckout({ viewer = {}, refundDeadline = '2030-01-14T19:00:00+00:00' } = {}) {
  stubEndpoint('getTimeslot', buildTimeslotDetail({ priceMinor: 650, refundDeadline, viewer }));
  return renderWithProviders(CheckoutScreen, { params: { timeslotId: 'timeslot-id' } });
}

function renderPayment(overrides = {}, options = {}) {
  const startRequest = stubStart();
  stubEndpoint('getPayment', buildPayment(overrides));
  return { ...renderCheckout(options), startRequest };
}

async function finishPageLoad() {
  const form = await screen.findByLabelText('Card details');
  await act(async () => fireEvent(form, 'load'));
}

it('shows the amount, the currency and the processor’s form', async () => {
  renderPayment();

  expect(await screen.findByLabelText('Card details')).toHaveProp(
    'url',
    'https://processor.example/form',
  );
  expect(screen.getByText('£6.50')).toBeOnTheScreen();
  expect(screen.getByText('GBP')).toBeOnTheScreen();
});

it('states the refund deadline', async () => {
  renderPayment();

  expect(await screen.findByText(/Full refund if you leave before Mon/)).toBeOnTheScreen();
});

it('warns when the refund deadline has passed', async () => {
  renderPayment({}, { refundDeadline: '2030-01-09T19:00:00+00:00' });

  expect(await screen.findByText(/there’s no refund if you leave/)).toBeOnTheScreen();
});

it('resumes an unfinished payment without starting another', async () => {
  const { startRequest } = renderPayment({}, { viewer: { pendingPaymentId: 'payment-id' } });

  await screen.findByLabelText('Card details');

  expect(startRequest).not.toHaveBeenCalled();
});

it('opens a new form under the error after a decline', async () => {
  stubStart('second-id');
  stubEndpoint('getPayment', ({ url }) =>
    url.endsWith('second-id')
      ? buildPayment({ id: 'second-id', formUrl: 'https://processor.example/second' })
      : buildPayment({ checkoutState: 'declined', formUrl: null }),
  );
  renderCheckout({ viewer: { pendingPaymentId: 'payment-id' } });

  expect(await screen.findByLabelText('Card details')).toHaveProp(
    'url',
    'https://processor.example/second',
  );
  expect(screen.getByText(/Your card was declined/)).toBeOnTheScreen();
});

it('keeps the form open while the bank confirms', async () => {
  renderPayment();
  await screen.findByLabelText('Card details');
  stubEndpoint('getPayment', buildPayment({ checkoutState: 'processing', formUrl: null }));

  await finishPageLoad();

  expect(await screen.findByText(/Waiting for your bank/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card details')).toHaveProp('url', 'https://processor.example/form');
});

it('offers no form for a resumed payment that is processing', async () => {
  renderPayment({ checkoutState: 'processing', formUrl: null });

  expect(await screen.findByRole('heading', { name: 'Waiting for your bank' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card details')).toBeNull();
});

it('reloads a form that failed to load', async () => {
  renderPayment();
  fireEvent(await screen.findByLabelText('Card details'), 'error');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByLabelText('Card details')).toBeOnTheScreen();
});

it('returns to the game by itself after a successful payment', async () => {
  const { navigate } = renderPayment({ checkoutState: 'paid', status: 'settled' });

  await screen.findByText('You’re in');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('TimeslotDetail', { timeslotId: 'timeslot-id' }),
  );
});

it('starts again with the same guests after the hold expired', async () => {
  const guest = { id: 'guest-id', name: 'Jo', position: 'GK', skill: 2 };
  const { startRequest } = renderPayment(
    { checkoutState: 'hold_expired', holdExpiresAt: null },
    { viewer: { pendingPaymentId: 'payment-id', guests: [guest] } },
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(startRequest.mock.lastCall[0].body).toEqual({ guests: [guest] });
});

it('does not call a refund done before the processor confirms it', async () => {
  renderPayment({ checkoutState: 'refunded', status: 'settled', refundReason: 'late' });

  expect(await screen.findByText('We’re refunding £6.50')).toBeOnTheScreen();
});

it('offers the waitlist when the game is sold out', async () => {
  stubEndpointError('startCheckout', 409, { code: 'timeslot_full' });
  renderCheckout();

  expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeOnTheScreen();
});

it('offers a retry when the processor is down', async () => {
  stubEndpointError('startCheckout', 503, { code: 'processor_unavailable' });
  renderCheckout();
  await screen.findByText(/The card processor isn’t answering/);
  stubStart();
  stubEndpoint('getPayment', buildPayment());

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Card details')).toBeOnTheScreen();
});

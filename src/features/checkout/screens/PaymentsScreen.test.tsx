import { renderWithProviders, stubEndpoint } from '@test';
import { screen } from '@testing-library/react-native';

import { buildPayment } from '../../../../test/builders/payment';
import { PaymentsScreen } from './PaymentsScreen';

function renderPayments(items) {
  stubEndpoint('listPayments', { items, nextCursor: null });
  renderWithProviders(PaymentsScreen);
}

it.each([
  ['pending', null, 'Processing'],
  ['failed', null, 'Declined'],
  ['settled', null, 'Paid'],
  ['settled', 'left', 'Refund on its way'],
  ['refunded', 'left', 'Refunded'],
])('labels status %s with refund reason %s as %s', async (status, refundReason, expectedLabel) => {
  renderPayments([buildPayment({ status, refundReason })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('points to games when there is no payment', async () => {
  renderPayments([]);

  expect(await screen.findByRole('button', { name: 'Find a game' })).toBeOnTheScreen();
});

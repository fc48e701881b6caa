import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { screen, userEvent } from '@testing-library/react-native';

import { PayoutForm } from './PayoutForm';

async function submitAmount(text) {
  renderWithProviders(
    <PayoutForm
      account={{ userId: 'user-id', holderName: 'Maya' }}
      balance={{ currency: 'GBP', currencyDecimals: 2, owedMinor: 1300 }}
      onRecorded={jest.fn()}
    />,
  );
  const amountInput = screen.getByLabelText('Amount sent (GBP)');
  await userEvent.clear(amountInput);
  await userEvent.type(amountInput, text);
  await userEvent.press(screen.getByRole('button', { name: 'Record as paid' }));
}

it('records the typed amount in minor units', async () => {
  const request = stubEndpoint('recordPayout', {});

  await submitAmount('6,50');

  await screen.findByText('Payout of £6.50 recorded.');
  expect(request.mock.lastCall[0].body).toMatchObject({ amountMinor: 650, currency: 'GBP' });
});

it('refuses an amount of zero', async () => {
  await submitAmount('0');

  expect(await screen.findByText(/Enter an amount such as 13/)).toBeOnTheScreen();
});

it('names the balance when the amount exceeds it', async () => {
  await submitAmount('13.01');

  expect(await screen.findByText('That’s more than the £13.00 owed.')).toBeOnTheScreen();
});

it('shows the server’s refusal when the balance has changed', async () => {
  stubEndpointError('recordPayout', 422, {
    fieldErrors: { amountMinor: { code: 'payout_exceeds_balance' } },
  });

  await submitAmount('13');

  expect(await screen.findByText(/That’s more than is owed/)).toBeOnTheScreen();
});

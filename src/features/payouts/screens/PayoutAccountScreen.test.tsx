import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { screen, userEvent } from '@testing-library/react-native';

import { PayoutAccountScreen } from './PayoutAccountScreen';

const BALANCE = {
  currency: 'GBP',
  currencyDecimals: 2,
  pendingMinor: 650,
  owedMinor: 1300,
  paidMinor: 0,
};

function renderOverview(overview = {}, isEmailVerified = true) {
  stubEndpoint('getMe', { id: 'other-id', isEmailVerified });
  stubEndpoint('getPayoutOverview', { account: null, balances: [], ...overview });
  stubEndpoint('listLedgerEntries', { items: [], nextCursor: null });
  return renderWithProviders(PayoutAccountScreen);
}

it('shows each currency’s balance separately', async () => {
  renderOverview({ balances: [BALANCE, { ...BALANCE, currency: 'JPY', currencyDecimals: 0 }] });

  expect(await screen.findByLabelText('Owed to you: £13.00')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('radio', { name: 'JPY' }));
  expect(screen.getByLabelText('Owed to you: ¥1,300')).toBeOnTheScreen();
});

it('says that the app does not send the money', async () => {
  renderOverview();

  expect(await screen.findByText(/The app doesn’t send this money/)).toBeOnTheScreen();
});

it('asks for email verification before a request', async () => {
  const { navigate } = renderOverview({}, false);

  await userEvent.press(await screen.findByRole('button', { name: 'Verify your email first' }));

  expect(navigate).toHaveBeenCalledWith('VerifyEmail', undefined);
});

it('keeps the typed name when the request fails', async () => {
  stubEndpointError('requestPayoutAccount', 0);
  renderOverview();
  await userEvent.press(await screen.findByRole('button', { name: 'Request an account' }));

  await userEvent.type(await screen.findByLabelText('Account holder'), 'Maya');
  await userEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText(/We couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account holder')).toHaveDisplayValue('Maya');
});

it('shows why a request was declined', async () => {
  renderOverview({
    account: { status: 'rejected', holderName: 'Maya', rejectionReason: 'Name mismatch' },
  });

  expect(await screen.findByText('Your request was declined: Name mismatch')).toBeOnTheScreen();
});

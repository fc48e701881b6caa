import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';

import { SafetySheet } from './SafetySheet';

function renderSheet({ isBlocked = false, messageId = undefined as string | undefined } = {}) {
  const onClose = jest.fn();
  stubEndpoint('getBlockStatus', { isBlocked });
  const target = { userId: 'player-id', displayName: 'Tom', messageId };
  renderWithProviders(<SafetySheet target={target} onClose={onClose} />);
  return onClose;
}

function sendSpamReport() {
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
  fireEvent.changeText(screen.getByLabelText('Details'), 'Sells boots');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

it('reports a message with its reason and note', async () => {
  const reportMessage = stubEndpoint('reportMessage', '');
  renderSheet({ messageId: 'message-id' });
  fireEvent.press(await screen.findByText('Report this message'));

  sendSpamReport();

  await screen.findByText('Thanks for telling us');
  expect(reportMessage.mock.lastCall?.[0]).toMatchObject({
    url: '/api/v1/messages/message-id/reports',
    body: { reason: 'spam', note: 'Sells boots' },
  });
});

it('asks for a reason', async () => {
  renderSheet();
  fireEvent.press(await screen.findByText('Report Tom'));

  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('keeps the note when sending fails', async () => {
  stubEndpointError('reportPlayer', 0);
  renderSheet();
  fireEvent.press(await screen.findByText('Report Tom'));

  sendSpamReport();

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Sells boots');
});

it('blocks only after a confirmation', async () => {
  const blockPlayer = stubEndpoint('blockPlayer', '');
  const onClose = renderSheet();
  fireEvent.press(await screen.findByText('Block Tom'));
  expect(blockPlayer).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(blockPlayer).toHaveBeenCalledTimes(1);
});

it('offers to unblock a blocked player', async () => {
  renderSheet({ isBlocked: true });

  expect(await screen.findByText('Unblock Tom')).toBeOnTheScreen();
});

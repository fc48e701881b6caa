import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChatMessage } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint, stubEndpointError, TEST_SESSION } from '@test';
import { getFakeSocket } from '../../../../test/fakeSocket';

import { GameChatScreen } from './GameChatScreen';

const TIMESLOT_ID = 'timeslot-id';

// The list and flash messages start timers that would outlive a test.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-id',
    timeslotId: TIMESLOT_ID,
    senderId: 'sender-id',
    senderName: 'Tom Reyes',
    senderPhotoUrl: null,
    isFromOrganizer: false,
    text: 'Who has a ball?',
    createdAt: '2027-01-12T18:00:00Z',
    ...overrides,
  };
}

async function renderChat(items: ChatMessage[] = []) {
  stubEndpoint('listMessages', { items, nextCursor: null });
  const result = renderWithProviders(GameChatScreen, { params: { timeslotId: TIMESLOT_ID } });
  await screen.findByLabelText('Message');
  return result;
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('shows a message that arrives over the socket', async () => {
  await renderChat();
  await getFakeSocket().acceptConnection();

  await getFakeSocket().receiveEvent('chat:message', buildMessage());

  expect(await screen.findByText('Who has a ball?')).toBeOnTheScreen();
});

it('shows a sent message once when the socket repeats it', async () => {
  const message = buildMessage({ senderId: TEST_SESSION.userId, text: 'I do' });
  stubEndpoint('createMessage', message);
  await renderChat();
  await getFakeSocket().acceptConnection();

  sendText('I do');
  await screen.findByText('I do');
  await getFakeSocket().receiveEvent('chat:message', message);

  expect(screen.getAllByText('I do')).toHaveLength(1);
});

it('marks the newest message as read', async () => {
  const request = stubEndpoint('markChatRead', null);

  await renderChat([buildMessage()]);

  await waitFor(() =>
    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ body: { readUntil: '2027-01-12T18:00:00Z' } }),
    ),
  );
});

it('keeps the text when sending fails', async () => {
  stubEndpointError('createMessage', 429, { code: 'rate_limited' });
  await renderChat();

  sendText('I do');

  await screen.findByText(/Too many tries/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I do');
});

it('says by how much a message is too long', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(1002));

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables Send while offline', async () => {
  const { setIsOnline } = await renderChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'I do');

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables Delete while offline', async () => {
  const { setIsOnline } = await renderChat([buildMessage({ senderId: TEST_SESSION.userId })]);
  setIsOnline(false);

  fireEvent.press(screen.getByText('Who has a ball?'));

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('tells a non-member how to get in', async () => {
  stubEndpointError('listMessages', 403, { code: 'chat_member_required' });

  renderWithProviders(GameChatScreen, { params: { timeslotId: TIMESLOT_ID } });

  expect(await screen.findByText(/Join the game or its waitlist/)).toBeOnTheScreen();
});

import {
  captureScreen,
  createPlayer,
  expect,
  failRequests,
  goOffline,
  signIn,
  stallRequests,
  test,
  translate,
} from '../support';
import { createChatGame } from '../support/chat';

test('conversation', async ({ page }) => {
  const { timeslotId, organizer, tom, idris, postMessage } = await createChatGame();
  await postMessage(organizer, 'We’re on. Meet by the north gate ten minutes before kick-off.');
  await postMessage(idris, 'Is there anywhere to lock a bike?');
  await postMessage(tom, 'Yes, right by the pitch');
  await postMessage(tom, 'I’ll bring my gloves and a spare ball ⚽');
  await postMessage(idris, 'Perfect');
  await postMessage(
    idris,
    'https://example.com/a/very/long/address/without/any/spaces/in/it/at/all',
  );
  await signIn(page, tom, `/games/${timeslotId}`);
  await page.getByRole('tab', { name: /Chat/ }).click();
  await page.getByRole('button', { name: 'https://example.com' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-tab');

  await page.getByRole('button', { name: translate('chat:open') }).click();
  await page.getByRole('textbox').fill('See you there');
  await captureScreen(page, 'chat');

  await page.getByRole('textbox').fill('');
  await goOffline(page);
  await expect(page.getByText(translate('chat:composer.offline'))).toBeVisible();
  await captureScreen(page, 'chat-offline');

  await page.getByRole('button', { name: 'Yes, right by the pitch' }).click();
  await captureScreen(page, 'chat-delete');
});

test('empty, and for a stranger', async ({ page }) => {
  const { timeslotId, organizer } = await createChatGame();
  await signIn(page, organizer, `/games/${timeslotId}/chat`);
  await expect(page.getByText(translate('chat:empty.title'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await signIn(page, await createPlayer(), `/games/${timeslotId}/chat`);
  await expect(page.getByText(translate('chat:membersOnly.title'))).toBeVisible();
  await captureScreen(page, 'chat-members-only');
});

test('loading and error', async ({ page }) => {
  const { timeslotId, tom } = await createChatGame();
  await stallRequests(page, /\/messages/);
  await signIn(page, tom, `/games/${timeslotId}/chat`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await failRequests(page, /\/messages/);
  await page.reload();
  await expect(page.getByText(translate('chat:loadFailed'))).toBeVisible();
  await captureScreen(page, 'chat-error');
});

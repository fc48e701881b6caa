import type { Page } from '@playwright/test';

import { createPlayer, expect, goOffline, goOnline, signIn, test } from './support';
import { createChatGame } from './support/chat';

function getMessage(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a message is counted as unread, read and answered live', async ({ page, openSecondPage }) => {
  const { timeslotId, organizer, tom } = await createChatGame();
  const tomPage = await openSecondPage();
  await signIn(page, organizer, `/games/${timeslotId}/chat`);
  await signIn(tomPage, tom, `/games/${timeslotId}`);
  await expect(tomPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();

  await sendMessage(page, 'Meet at the north gate');
  await tomPage.getByRole('tab', { name: 'Chat · 1' }).click();
  await expect(getMessage(tomPage, 'Meet at the north gate')).toBeVisible();
  await expect(tomPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await tomPage.getByRole('button', { name: 'Open chat' }).click();
  await sendMessage(tomPage, '<b>On my way</b> ⚽');

  await expect(getMessage(page, '<b>On my way</b> ⚽')).toBeVisible();
});

test('My games shows unread messages', async ({ page }) => {
  const { organizer, tom, postMessage } = await createChatGame();
  await postMessage(organizer, 'Bring a dark shirt');

  await signIn(page, tom, '/my-games');

  await expect(page.getByText('1 new message')).toBeVisible();
});

test('messages sent during an outage appear on reconnecting', async ({ page }) => {
  const { timeslotId, organizer, tom, postMessage } = await createChatGame();
  await signIn(page, tom, `/games/${timeslotId}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('Reconnect to send')).toBeVisible();
  await postMessage(organizer, 'Pitch 2 tonight');

  await goOnline(page);

  await expect(getMessage(page, 'Pitch 2 tonight')).toBeVisible();
});

test('older messages load on scrolling up', async ({ page }) => {
  const { timeslotId, organizer, tom, idris, postMessage } = await createChatGame();
  await postMessage(organizer, 'The first message');
  for (let index = 0; index < 34; index += 1) await postMessage(index % 2 ? tom : idris, 'Later');
  await signIn(page, tom, `/games/${timeslotId}/chat`);
  await getMessage(page, 'Later').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getMessage(page, 'The first message')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a deleted message disappears for the others', async ({ page, openSecondPage }) => {
  const { timeslotId, tom, idris, postMessage } = await createChatGame();
  await postMessage(tom, 'Wrong chat');
  const idrisPage = await openSecondPage();
  await signIn(idrisPage, idris, `/games/${timeslotId}/chat`);
  await expect(getMessage(idrisPage, 'Wrong chat')).toBeVisible();
  await signIn(page, tom, `/games/${timeslotId}/chat`);

  await getMessage(page, 'Wrong chat').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(idrisPage.getByText('No messages yet')).toBeVisible();
});

test('reporting a message and blocking its sender hides it', async ({ page }) => {
  const { timeslotId, tom, idris, postMessage } = await createChatGame();
  await postMessage(idris, 'Cheap boots for sale');
  await signIn(page, tom, `/games/${timeslotId}/chat`);

  await getMessage(page, 'Cheap boots for sale').click();
  await page.getByRole('button', { name: 'Report this message' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Block Idris Khan' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a stranger cannot read the chat', async ({ page }) => {
  const { timeslotId } = await createChatGame();

  await signIn(page, await createPlayer(), `/games/${timeslotId}/chat`);

  await expect(page.getByText('The chat is for this game’s players')).toBeVisible();
});

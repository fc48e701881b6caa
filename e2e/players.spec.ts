import { expect, signIn, test } from './support';
import { playChallenge } from './support/challenges';
import { createChatGame } from './support/chat';

test('a finished challenge shows in the record, from the game and on Profile', async ({ page }) => {
  const { timeslotId, organizer, tom, idris } = await createChatGame();
  await playChallenge(
    organizer,
    timeslotId,
    [tom, idris],
    [
      [2, 1],
      [0, 0],
    ],
  );
  await signIn(page, idris, `/games/${timeslotId}`);

  await page.getByRole('button', { name: 'Tom Reyes' }).click();
  for (const label of ['Games: 1', 'Best team: 1', 'Turned up: 100%', 'Recent form: win, draw']) {
    await expect(page.getByLabel(label)).toBeVisible();
  }

  await page.goto('/profile');
  await expect(page.getByLabel('Best team: 0')).toBeVisible();
  await expect(page.getByLabel('Recent form: loss, draw')).toBeVisible();
});

test('a player is blocked from their profile', async ({ page }) => {
  const { tom, idris } = await createChatGame();
  await signIn(page, idris, `/players/${tom.id}`);

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Block Tom Reyes' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('You’ve blocked this player')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import { createCredentials, createPlayer, expect, test } from './support';
import { createTimeslot } from './support/timeslots';

test('a new player creates an account, finds a game, joins it and is on its list', async ({
  page,
}) => {
  const title = `Evening game ${randomUUID().slice(0, 8)}`;
  await createTimeslot(await createPlayer(), { title });
  const { email, password } = createCredentials();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana Silva');
  await page.getByRole('button', { name: 'Find a game' }).click();

  await page.getByRole('tab', { name: 'Games', exact: true }).click();
  await page.getByPlaceholder('Search games or venues').fill(title);
  await page.getByText(title).click();
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  const players = page.getByRole('list', { name: 'Players' }).getByRole('listitem');
  await expect(players).toHaveText([/Ana Silva/]);
});

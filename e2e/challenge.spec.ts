import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, signIn, test } from './support';
import {
  addTeams,
  balanceEveryone,
  createAttendedGame,
  endLeague,
  getTeamCard,
  holdTile,
  playMatch,
  pressButton,
  scoreGoals,
} from './support/challengeScreens';

function readLabels(page: Page, name: RegExp): Promise<string[]> {
  return page
    .getByRole('group', { name })
    .evaluateAll((groups) => groups.map((group) => group.getAttribute('aria-label') ?? ''));
}

async function readTable(page: Page): Promise<string[]> {
  await page.getByRole('tab', { name: 'Table' }).click();
  return readLabels(page, /: points/);
}

async function openSetup(page: Page, skills?: number[]) {
  const game = await createAttendedGame(skills);
  await signIn(page, game.organizer, game.gamePath);
  await page.getByRole('button', { name: 'Start challenge' }).click();
  return game;
}

async function kickOff(page: Page): Promise<void> {
  await balanceEveryone(page);
  await pressButton(page, 'teams.kickOff');
}

test('acceptance check 8: auto-balance keeps three teams of twelve players within two levels', async ({
  page,
}) => {
  await openSetup(page, [5, 2, 2, 2, 2, 2, 1, 1, 1, 1, 1, 1]);

  await balanceEveryone(page);

  const skillSums = (await readLabels(page, /, skill/)).map((label) =>
    Number(label.split(' ').at(-1)),
  );
  expect(skillSums.sort()).toEqual([6, 7, 8]);
  await expect(page.getByText('Balanced', { exact: true })).toBeVisible();
});

test('acceptance check 9: a 2–1 win gives three points, the loser goes off and the next team comes on', async ({
  page,
  openSecondPage,
}) => {
  const { viewer, gamePath } = await openSetup(page);
  await kickOff(page);
  const viewerPage = await openSecondPage();
  await signIn(viewerPage, viewer, '/my-games');
  await viewerPage.getByRole('button', { name: /LIVE/ }).click();
  await expect(viewerPage).toHaveURL(`${gamePath}/challenge`);

  await scoreGoals(page, 'lime', 'cyan', 'lime');
  await expect(viewerPage.getByRole('img', { name: 'Lime 2, Blue 1' })).toBeVisible();
  await pressButton(page, 'tracker.endMatch');
  await pressButton(page, 'tracker.startMatch');

  for (const phone of [page, viewerPage]) {
    await expect(phone.getByRole('img', { name: 'Lime 0, Orange 0' })).toBeVisible();
    await expect(phone.getByRole('group', { name: '1. Lime: points 3, played 1' })).toBeVisible();
    await expect(phone.getByText('Next on').locator('..')).toContainText('Blue');
  }
  await expect(viewerPage.getByRole('button', { name: /Goal|End match/ })).toHaveCount(0);
});

test('dragging a player moves them to another team', async ({ page }) => {
  await openSetup(page);
  await balanceEveryone(page);

  await holdTile(page, getTeamCard(page, 'lime').getByRole('button').first());
  const target = (await getTeamCard(page, 'cyan').boundingBox())!;
  await page.mouse.move(target.x + 100, target.y + 60, { steps: 8 });
  await page.mouse.up();

  await expect(getTeamCard(page, 'lime').getByRole('button')).toHaveCount(3);
  await expect(getTeamCard(page, 'cyan').getByRole('button')).toHaveCount(5);
  await expect(page.getByText('Uneven')).toBeVisible();
});

test('holding a dragged player at the bottom edge scrolls to the last team', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await openSetup(page);
  await addTeams(page, 3);
  await balanceEveryone(page);
  const lastTeam = getTeamCard(page, 'white');
  await expect(lastTeam).not.toBeInViewport();

  await holdTile(page, getTeamCard(page, 'lime').getByRole('button').first());
  await page.mouse.move(200, 440, { steps: 8 });
  await expect(lastTeam).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(lastTeam.getByRole('button')).toHaveCount(3);
});

test('a session played offline across a restart reaches the server and a viewer unchanged', async ({
  page,
  openSecondPage,
}) => {
  test.slow();
  const { timeslotId, organizer, viewer, gamePath } = await createAttendedGame();
  const viewerPage = await openSecondPage();
  await signIn(viewerPage, viewer, `${gamePath}/challenge`);
  await expect(viewerPage.getByText('No kick-off yet')).toBeVisible();
  await signIn(page, organizer, '/profile');
  await page.waitForFunction(() =>
    localStorage.getItem('floodlit.queryCache')?.includes('getTimeslot('),
  );

  await goOffline(page);
  await page.getByRole('tab', { name: 'My games' }).click();
  await page.getByRole('button', { name: /Winner stays on/ }).click();
  await page.getByRole('button', { name: 'Start challenge' }).click();
  await kickOff(page);
  await scoreGoals(page, 'lime', 'cyan', 'lime');
  await pressButton(page, 'tracker.endMatch');
  await playMatch(page, 'orange');
  await pressButton(page, 'tracker.startMatch');
  await scoreGoals(page, 'cyan');

  await page.goto('/my-games');
  await page.getByRole('button', { name: /LIVE/ }).click();
  await expect(page.getByRole('img', { name: 'Orange 0, Blue 1' })).toBeVisible();
  await pressButton(page, 'tracker.endMatch');
  await playMatch(page);
  await playMatch(page, 'orange', 'orange');
  await endLeague(page, 'menu.startPlayoffs');
  await playMatch(page, 'cyan');
  await expect(page.getByText('Offline · 21 changes saved on this phone')).toBeVisible();
  const organizerTable = await readTable(page);
  await goOnline(page);

  await expect(viewerPage.getByRole('heading', { name: 'Blue' })).toBeVisible();
  expect(await readTable(viewerPage)).toEqual(organizerTable);
  const { snapshot } = await organizer.api.getChallenge({ timeslotId });
  const scores = snapshot.state?.matches.map(
    ({ homeGoals, awayGoals }) => `${homeGoals}-${awayGoals}`,
  );
  expect(scores).toEqual(['2-1', '0-1', '0-1', '0-0', '0-2', '0-1']);
});

test('a drawn semifinal ends only with a shoot-out winner', async ({ page }) => {
  await openSetup(page);
  await addTeams(page, 1);
  await kickOff(page);
  await scoreGoals(page, 'lime');
  await pressButton(page, 'tracker.endMatch');
  await endLeague(page, 'menu.startPlayoffs');

  await playMatch(page, 'lime', 'cyan');
  await page
    .getByRole('dialog', { name: 'Who won on penalties?' })
    .getByRole('button', { name: 'Blue' })
    .click();
  await playMatch(page, 'violet');
  await playMatch(page, 'cyan');

  await expect(page.getByRole('heading', { name: 'Blue' })).toBeVisible();
  await pressButton(page, 'result.share');
  await expect(page.getByText(/Best team of the session: Blue/)).toBeVisible();
});

test('back from the tracker returns to the game, which shows the live score', async ({ page }) => {
  await openSetup(page, [3, 3, 3, 3]);
  await kickOff(page);
  await scoreGoals(page, 'cyan');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Winner stays on' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Lime 0, Blue 1' })).toBeVisible();
});

test('without playoffs the leader is the best team, and starting over clears the result', async ({
  page,
}) => {
  await openSetup(page, [3, 3, 3, 3]);
  await page.getByRole('switch', { name: 'Playoffs' }).click();
  await kickOff(page);
  await scoreGoals(page, 'cyan');
  await pressButton(page, 'tracker.endMatch');
  await endLeague(page, 'menu.finish');
  await expect(page.getByRole('heading', { name: 'Blue' })).toBeVisible();

  await pressButton(page, 'tracker.more');
  await pressButton(page, 'menu.startOver');
  await pressButton(
    page.getByRole('dialog', { name: 'Start the challenge over?' }),
    'menu.startOver',
  );
  await page.getByRole('button', { name: 'Start challenge' }).click();

  await expect(page.getByRole('heading', { name: 'Who’s here 4 of 4' })).toBeVisible();
});

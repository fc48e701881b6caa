import { captureScreen, expect, goOffline, goOnline, signIn, test, translate } from '../support';
import {
  addTeams,
  balanceEveryone,
  createAttendedGame,
  endLeague,
  getTeamCard,
  getTeamName,
  holdTile,
  playMatch,
  pressButton,
  scoreGoals,
} from '../support/challengeScreens';

const CLOSE_LABEL = translate('actions.close');
const BACKDROP_POSITION = { position: { x: 20, y: 20 } };

test('challenge set-up', async ({ page }) => {
  const { organizer, gamePath } = await createAttendedGame();
  await signIn(page, organizer, `${gamePath}/challenge/setup`);
  await pressButton(page, 'setup.checkInAll');
  await page.getByRole('checkbox', { name: /Noor/ }).click();
  await captureScreen(page, 'challenge-setup');

  await pressButton(page, 'walkIn.open');
  await captureScreen(page, 'challenge-walk-in');

  await page.getByRole('textbox').fill('Sofia Lind');
  await pressButton(page.getByRole('dialog'), 'walkIn.add');
  await pressButton(page, 'setup.balance');
  await captureScreen(page, 'challenge-teams');

  await holdTile(page, getTeamCard(page, 'lime').getByRole('button').last());
  const target = (await getTeamCard(page, 'cyan').boundingBox())!;
  await page.mouse.move(target.x + target.width * 0.6, target.y + 12, { steps: 8 });
  await captureScreen(page, 'challenge-dragging');

  await page.mouse.up();
  await getTeamCard(page, 'cyan').getByRole('button').last().click();
  await captureScreen(page, 'challenge-move-player');
});

test('live tracker and result', async ({ page, openSecondPage }) => {
  test.slow();
  const { organizer, viewer, gamePath } = await createAttendedGame();
  const viewerPage = await openSecondPage();
  await signIn(viewerPage, viewer, `${gamePath}/challenge`);
  await expect(viewerPage.getByText(translate('challenge:tracker.notStartedTitle'))).toBeVisible();
  await captureScreen(viewerPage, 'challenge-not-started');

  await signIn(page, organizer, `${gamePath}/challenge/setup`);
  await addTeams(page, 1);
  await balanceEveryone(page);
  await pressButton(page, 'teams.kickOff');
  await scoreGoals(page, 'lime', 'lime');
  await pressButton(page, 'tracker.endMatch');
  await playMatch(page, 'lime', 'orange', 'orange');
  await captureScreen(page, 'challenge-between-matches');

  await pressButton(page, 'menu.latePlayerShort');
  await captureScreen(page, 'challenge-late-arrival');
  await page.getByRole('button', { name: CLOSE_LABEL }).click(BACKDROP_POSITION);

  await pressButton(page, 'tracker.startMatch');
  await goOffline(page);
  await scoreGoals(page, 'orange', 'violet', 'orange');
  await captureScreen(page, 'challenge-tracker-offline');

  await goOnline(page);
  await viewerPage.getByRole('tab', { name: translate('challenge:tabs.matches') }).click();
  await expect(viewerPage.getByRole('img', { name: `${getTeamName('orange')} 2` })).toBeVisible();
  await captureScreen(viewerPage, 'challenge-tracker-viewer');
  await viewerPage.goto('/my-games');
  await expect(viewerPage.getByText(translate('live'))).toBeVisible();
  await captureScreen(viewerPage, 'my-games-live');

  await pressButton(page, 'tracker.endMatch');
  await endLeague(page, 'menu.startPlayoffs');
  await playMatch(page, 'orange', 'cyan');
  await captureScreen(page, 'challenge-shootout');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: getTeamName('cyan') })
    .click();
  await pressButton(page, 'tracker.startMatch');
  await scoreGoals(page, 'lime', 'lime', 'lime');
  await captureScreen(page, 'challenge-semifinal');

  await pressButton(page, 'tracker.endMatch');
  await playMatch(page, 'lime', 'cyan', 'lime');
  await captureScreen(page, 'challenge-result');

  await pressButton(page, 'tracker.more');
  await captureScreen(page, 'challenge-menu');
});

import { expect, type Locator, type Page } from '@playwright/test';

import type { TeamColor } from '../../src/shared/api/generated';
import { getButton } from './buttons';
import { createPlayer } from './players';
import { createTimeslot } from './timeslots';
import { translate } from './translate';

const HOLD_MILLISECONDS = 450;

const PROFILES = [
  { displayName: 'Maya Okafor', position: 'MID', skill: 4 },
  { displayName: 'Tom Reyes', position: 'GK', skill: 3 },
  { displayName: 'Idris Khan', position: 'FWD', skill: 4 },
  { displayName: 'Noor Aziz', position: 'DEF', skill: 2 },
  { displayName: 'Leo Brandt', position: 'ANY', skill: 3 },
  { displayName: 'Ana Costa', position: 'MID', skill: 5 },
  { displayName: 'Kai Tanaka', position: 'GK', skill: 2 },
  { displayName: 'Ben Carter', position: 'DEF', skill: 3 },
  { displayName: 'Rui Santos', position: 'GK', skill: 3 },
  { displayName: 'Zoe Marsh', position: 'FWD', skill: 4 },
  { displayName: 'Sam Idowu', position: 'DEF', skill: 3 },
  { displayName: 'Eli Novak', position: 'MID', skill: 2 },
];

/** Create a game with one attendee for each of `skills`, at most twelve. The first organizes it. */
export async function createAttendedGame(skills = PROFILES.map(({ skill }) => skill)) {
  const players = await Promise.all(
    skills.map((skill, index) => createPlayer({ ...PROFILES[index], skill })),
  );
  const organizer = players[0]!;
  const { id: timeslotId } = await createTimeslot(organizer, {
    capacity: 14,
    title: 'Winner stays on',
  });
  for (const player of players) await player.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  return { timeslotId, organizer, viewer: players[1]!, gamePath: `/games/${timeslotId}` };
}

export function getTeamName(color: TeamColor): string {
  return translate(`challenge:team.${color}`);
}

export function getTeamCard(page: Page, color: TeamColor): Locator {
  return page.getByRole('group', { name: new RegExp(`^${getTeamName(color)},`) });
}

/** Press the button whose label is the text `key` of the challenge namespace. */
export async function pressButton(scope: Page | Locator, key: string, values = {}): Promise<void> {
  await getButton(scope, `challenge:${key}`, values).click();
}

export async function addTeams(page: Page, count: number): Promise<void> {
  const label = translate('challenge:setup.teamCount');
  await getButton(page, 'actions.increase', { label }).click({ clickCount: count });
}

export async function balanceEveryone(page: Page): Promise<void> {
  await pressButton(page, 'setup.checkInAll');
  await pressButton(page, 'setup.balance');
  await expect(getTeamCard(page, 'lime')).toBeVisible();
}

/** Press `tile` until its drag starts. The caller moves and releases the mouse. */
export async function holdTile(page: Page, tile: Locator): Promise<void> {
  await tile.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MILLISECONDS);
}

export async function scoreGoals(page: Page, ...colors: TeamColor[]): Promise<void> {
  for (const color of colors)
    await pressButton(page, 'tracker.addGoal', { team: getTeamName(color) });
}

/** Start the next match, score one goal for each of `colors`, and end it. */
export async function playMatch(page: Page, ...colors: TeamColor[]): Promise<void> {
  await pressButton(page, 'tracker.startMatch');
  await scoreGoals(page, ...colors);
  await pressButton(page, 'tracker.endMatch');
}

export async function endLeague(
  page: Page,
  key: 'menu.startPlayoffs' | 'menu.finish',
): Promise<void> {
  await pressButton(page, key);
  await pressButton(page.getByRole('dialog'), key);
  await expect(page.getByRole('dialog')).toBeHidden();
}

import { buildTimeslotDetail } from '../../../../test/builders/timeslot';

import { copyTimeslotValues, createDefaultValues, toggleSkill } from './formValues';

const NEW_GAME = { kind: 'pickup', venueId: null, isRepeating: false } as const;

it.each([
  ['2030-01-10T16:59:00+09:00', '2030-01-10'],
  ['2030-01-10T17:00:00+09:00', '2030-01-11'],
  ['2030-01-10T00:30:00+09:00', '2030-01-10'],
])('at the venue time %s defaults to %s', (localNow, expectedDate) => {
  expect(createDefaultValues(NEW_GAME, localNow).date).toBe(expectedDate);
});

it.each([
  ['a past game', '2030-02-07T12:00:00Z', '2030-02-12'],
  ['a game of this weekday', '2030-02-05T12:00:00Z', '2030-02-12'],
  ['an upcoming game', '2030-01-02T12:00:00Z', '2030-01-22'],
])('copies %s to its next weekday', (_name, localNow, expectedDate) => {
  const tuesdayGame = buildTimeslotDetail({ start: '2030-01-15T19:00:00Z' });

  expect(copyTimeslotValues(tuesdayGame, localNow).date).toBe(expectedDate);
});

it.each([
  [1, 5, 1, [2, 5]],
  [2, 5, 5, [2, 4]],
  [2, 3, 5, [2, 5]],
  [1, 5, 3, [3, 3]],
  [3, 3, 3, [1, 5]],
])('changes levels %i to %i on a press of %i', (skillMin, skillMax, skill, expected) => {
  expect(toggleSkill({ skillMin, skillMax }, skill)).toEqual(expected);
});

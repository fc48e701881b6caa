import { getShortName } from './roster';

it.each([
  ['Tom Reyes', 'Ana Costa', 'Tom'],
  ['Tom Reyes', 'Tom Santos', 'Tom R.'],
  ['Tom Reyes', 'Tom Ruiz', 'Tom Reyes'],
  ['Tom', 'Tom Reyes', 'Tom'],
])('shortens %s beside %s to %s', (displayName, otherName, expectedName) => {
  const player = { id: 'player-id', displayName };
  const players = [player, { id: 'other-id', displayName: otherName }];

  expect(getShortName(player, players)).toBe(expectedName);
});

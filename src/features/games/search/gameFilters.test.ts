import { buildTimeslotCard } from '../../../../test/builders/games';
import { buildSearchParameters, EMPTY_FILTERS, filterCachedGames } from './gameFilters';

it('sends no parameter for blank filters', () => {
  expect(buildSearchParameters({ ...EMPTY_FILTERS, text: '  ' })).toEqual({});
});

it('leaves the bounds of a day to the server', () => {
  const filters = { ...EMPTY_FILTERS, firstDate: '2027-01-12', lastDate: '2027-01-12' };

  expect(buildSearchParameters(filters)).toEqual({
    firstDate: '2027-01-12',
    lastDate: '2027-01-12',
  });
});

it.each([
  [{ text: 'SAO pelada' }, true],
  [{ text: 'hackney' }, false],
  [{ kinds: ['pickup'] }, true],
  [{ kinds: ['tournament'] }, false],
  [{ firstDate: '2027-01-12', lastDate: '2027-01-12' }, true],
  [{ firstDate: '2027-01-13' }, false],
  [{ hasSpots: true }, false],
  [{ skill: 4 }, true],
  [{ skill: 5 }, false],
])('filters a cached game by %j', (filters, isExpected) => {
  const game = buildTimeslotCard({
    title: 'Pelada em São Paulo',
    start: '2027-01-12T23:00:00-03:00',
    spotsLeft: 0,
  });

  expect(filterCachedGames([game], { ...EMPTY_FILTERS, ...filters })).toEqual(
    isExpected ? [game] : [],
  );
});

import { buildVenuePin } from '../../../test/builders/venue';
import { declutterMarkers } from './declutterMarkers';

const POINTS_PER_DEGREE = 1000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2030-05-01T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2030-05-01T19:00:00Z', 'today'],
  ['2030-05-07T19:00:00Z', 'week'],
  ['2030-05-08T19:00:00Z', 'ball'],
  [null, 'ball'],
])('shapes a pin whose next game is at %s as %s', (nextGameStart, expectedShape) => {
  const pins = [buildVenuePin({ nextGameStart })];

  const { shapedPins } = declutterMarkers({ pins, clusters: [] }, POINTS_PER_DEGREE);

  expect(shapedPins[0]?.shape).toBe(expectedShape);
});

it('shrinks the overlapping pin that has no game', () => {
  const pins = [
    buildVenuePin({ id: 'idle' }),
    buildVenuePin({ id: 'busy', nextGameStart: '2030-05-01T19:00:00Z' }),
  ];

  const { shapedPins } = declutterMarkers({ pins, clusters: [] }, POINTS_PER_DEGREE);

  expect(shapedPins.map(({ pin, shape }) => [pin.id, shape])).toEqual([
    ['busy', 'today'],
    ['idle', 'dot'],
  ]);
});

it('adds overlapped clusters and pins to the largest cluster', () => {
  const clusters = [
    { lat: 0, lng: 0.01, count: 2 },
    { lat: 0, lng: 0, count: 30 },
  ];
  const pins = [buildVenuePin({ lat: 0.01, lng: 0 })];

  expect(declutterMarkers({ pins, clusters }, POINTS_PER_DEGREE)).toMatchObject({
    clusters: [{ lng: 0, count: 33 }],
    shapedPins: [],
  });
});

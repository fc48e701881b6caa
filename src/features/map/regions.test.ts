import { createRegion, getSnappedBounds, isInRegion } from './regions';

const LONDON = createRegion({ lat: 51.53, lng: -0.06 });

describe('getSnappedBounds', () => {
  it('is unchanged by a small pan', () => {
    expect(getSnappedBounds({ ...LONDON, lng: LONDON.lng + 0.002 })).toEqual(
      getSnappedBounds(LONDON),
    );
  });

  it.each([0.001, 0.07, 3, 40])('covers a region that is %d degrees wide', (span) => {
    const bounds = getSnappedBounds({ lat: 12.345, lng: 67.891, latSpan: span, lngSpan: span });

    expect(bounds.west).toBeLessThanOrEqual(67.891 - span / 2);
    expect(bounds.east).toBeGreaterThanOrEqual(67.891 + span / 2);
    expect(bounds.south).toBeLessThanOrEqual(12.345 - span / 2);
    expect(bounds.north).toBeGreaterThanOrEqual(12.345 + span / 2);
  });

  it('has west above east across the antimeridian', () => {
    const { west, east } = getSnappedBounds({ lat: -17, lng: 179.5, latSpan: 4, lngSpan: 4 });

    expect(west).toBeGreaterThan(east);
  });

  it('stays within the world', () => {
    const bounds = getSnappedBounds({ lat: 10, lng: 50, latSpan: 170, lngSpan: 350 });

    expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });
});

it('isInRegion looks across the antimeridian', () => {
  expect(isInRegion({ lat: 0, lng: -179.5 }, { lat: 0, lng: 179.5, latSpan: 4, lngSpan: 4 })).toBe(
    true,
  );
});

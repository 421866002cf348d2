import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeCityArea, describeLocation, roundCoordinates, toLocationKey } from './savedLocation';

describe('coordinates', () => {
  it('round to a tenth of a degree', () => {
    expect(roundCoordinates({ lat: 53.79648, lon: -1.54785 })).toEqual({ lat: 53.8, lon: -1.5 });
  });

  it('round to 0, not -0, just west of Greenwich', () => {
    expect(roundCoordinates({ lat: 51.5, lon: -0.04 }).lon).toBe(0);
  });

  it('never keep more than one decimal in their key', () => {
    const degrees = fc.double({ min: -90, max: 90, noNaN: true });
    fc.assert(
      fc.property(degrees, degrees, (lat, lon) => {
        expect(toLocationKey({ lat, lon })).toMatch(/^-?\d+(\.\d)?,-?\d+(\.\d)?$/);
      }),
    );
  });
});

describe('location text', () => {
  it.each([
    ['typed', 'Leeds', 'Leeds'],
    ['device', 'Leeds', 'Near Leeds'],
    ['device', null, 'Near you'],
  ] as const)('describes a %s location named %s as "%s"', (source, name, expectedText) => {
    expect(describeLocation({ lat: 53.8, lon: -1.5, name, source })).toBe(expectedText);
  });

  it.each([
    ['Ontario', 'Canada', 'Ontario, Canada'],
    ['Singapore', 'Singapore', 'Singapore'],
    [null, null, ''],
  ])('describes region %s in country %s as "%s"', (region, country, expectedText) => {
    expect(describeCityArea({ id: 1, name: 'City', lat: 0, lon: 0, region, country })).toBe(expectedText);
  });
});

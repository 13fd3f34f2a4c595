import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPosition } from './typed-position';

const near = (lat: number, lng: number) => ({
  position: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
});

describe('typed coordinates', () => {
  it.each([
    ['22.3364', '103.8439'],
    [' 22,3364 ', '103,8439'],
    ['+22.3364°', '103.8439 °'],
    ['22°20′11″', '103°50′38″'],
    [`22° 20' 11" N`, `103º 50’ 38” e`],
    ['N 22 20 11', 'E103:50:38'],
    [`22°20,183'`, `103°50'38''`],
    [`22°20'11,0"B`, `103°50'38,0"đ`],
    ['22.3364, 103.8439', ''],
    ['22.3364,103.8439', '7'],
    ['', '(22.3364 103.8439)'],
    ['22,3364, 103,8439', ''],
    ['22,3364; 103,8439', ''],
    ['22°20′11″N 103°50′38″E', ''],
    ['103.8439 E, 22.3364 N', ''],
  ])('reads %j and %j as Sa Pa', (lat, lng) => {
    expect(readPosition(lat, lng)).toEqual(near(22.3364, 103.8439));
  });

  it.each([
    ['-0°30′', '−70,5'],
    ['0 30 S', 'W 70.5'],
    ['-0.5 -70.5', ''],
  ])('reads %j and %j as south and west', (lat, lng) => {
    expect(readPosition(lat, lng)).toEqual(near(-0.5, -70.5));
  });

  it('accepts zero and the ends of both ranges', () => {
    expect(readPosition('0', '-0')).toEqual({ position: { lat: 0, lng: 0 } });
    expect(readPosition('-90', '180')).toEqual({ position: { lat: -90, lng: 180 } });
  });

  it.each([
    ['', '', { lat: 'position_incomplete', lng: 'position_incomplete' }],
    ['22,103', ' ', { lng: 'position_incomplete' }],
    ['90.0001', '-180.0001', { lat: 'latitude_range', lng: 'longitude_range' }],
    ['103.8, 22.3', '', { lat: 'latitude_range' }],
    ['22.3 E', '103.8 N', { lat: 'latitude_range', lng: 'longitude_range' }],
    ['22°60′', '103°50′60″', { lat: 'coordinate_unreadable', lng: 'coordinate_unreadable' }],
    ['-22 N', '1e2', { lat: 'coordinate_unreadable', lng: 'coordinate_unreadable' }],
    ['22, 33', '103.8', { lat: 'coordinate_unreadable' }],
    ['22 20 10 30', '', { lat: 'coordinate_unreadable', lng: 'position_incomplete' }],
    ['Sa Pa', '1 '.repeat(5000), { lat: 'coordinate_unreadable', lng: 'coordinate_unreadable' }],
  ])('names what is wrong with %j', (lat, lng, problems) => {
    expect(readPosition(lat, lng)).toEqual({ problems });
  });

  it('reads any pasted pair the same with decimal points and decimal commas', () => {
    const degrees = (max: number) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        const pair = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
        expect(readPosition(pair, '')).toEqual({ position: { lat, lng } });
        expect(readPosition(pair.replaceAll('.', ','), '')).toEqual({ position: { lat, lng } });
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

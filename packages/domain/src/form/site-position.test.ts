import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../limits';
import { betterFix, isFixSettled, positionOfFix, positionOfPin } from './site-position';

const fix = (accuracyM: number | null, at = 0) => ({ lat: 22.3, lng: 103.8, accuracyM, at });

describe('which fix wins', () => {
  it.each([
    ['a fresh 30 m fix beats an hour-old 5 m one', fix(30, HOUR_MS), fix(5, 0)],
    ['the sharper of two fixes within a minute wins', fix(5, 0), fix(30, 60_000)],
    ['a fix over a minute later wins', fix(30, 60_001), fix(5, 0)],
    ['a known accuracy beats an unknown one', fix(900, 0), fix(null, 1000)],
  ])('%s, in either order', (_, winner, loser) => {
    expect(betterFix(loser, winner)).toBe(winner);
    expect(betterFix(winner, loser)).toBe(winner);
  });

  it.each([
    [10, 0, true],
    [11, 59_999, false],
    [100, 60_000, true],
    [101, 179_999, false],
    [null, 179_999, false],
    [900, 180_000, true],
  ])('a fix of %s m after %s ms ends the search: %s', (accuracyM, listenedMs, settled) => {
    expect(isFixSettled(fix(accuracyM), listenedMs)).toBe(settled);
  });
});

describe('the position of a report', () => {
  it('has no accuracy when it is a pin, and is brought back within 180°', () => {
    expect(positionOfPin({ ...fix(5), lng: 463.5 })).toEqual({
      lat: 22.3,
      lng: 103.5,
      accuracyM: -1,
      locationAdjusted: true,
    });
  });

  it('has no accuracy when the receiver gives none', () => {
    expect(positionOfFix(fix(null))).toEqual({
      lat: 22.3,
      lng: 103.8,
      accuracyM: -1,
      locationAdjusted: false,
    });
  });
});

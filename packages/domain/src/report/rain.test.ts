import { expect, test } from 'vitest';
import { rainOf } from './rain';

const hoursOf = (...dailyMm: number[]) =>
  Array.from({ length: 168 }, (_, hour) => (dailyMm[Math.floor(hour / 24)] ?? 0) / 24);

test("The antecedent index weighs recent days as NASA's LHASA does", () => {
  expect(rainOf(hoursOf(100), '').antecedentIndexMm).toBe(66.146);
  expect(rainOf(hoursOf(100, 50, 20), '').antecedentIndexMm).toBe(75.885);
});

test('A total that lacks one hour is unknown, and a dry one is 0', () => {
  expect(rainOf(hoursOf().slice(0, 167), '')).toMatchObject({
    last72hMm: 0,
    last168hMm: null,
    antecedentIndexMm: null,
    dailyMm: [0, 0, 0, 0, 0, 0, null],
  });
});

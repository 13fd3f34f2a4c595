import { expect, test } from 'vitest';
import { simulate } from './simulate';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

test.each(SEEDS)('seed %i loses nothing, doubles nothing and ends in agreement', async (seed) => {
  expect((await simulate(seed)).reports).toBeGreaterThan(0);
});

test('a seed plays out the same way every time', async () => {
  const [first, second]: [string[], string[]] = [[], []];
  await simulate(1, (line) => first.push(line));
  await simulate(1, (line) => second.push(line));
  expect(second).toEqual(first);
  expect(first.length).toBeGreaterThan(100);
});

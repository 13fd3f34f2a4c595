import { expect, test } from 'vitest';
import { wallClockIn } from './local-time';

test.each([
  ['UTC', '2026-09-08T17:00:00Z', '2026-09-08T17:00'],
  ['Asia/Ho_Chi_Minh', '2026-09-08T17:00:00Z', '2026-09-09T00:00'],
  ['Asia/Kathmandu', '2026-09-08T18:14:00Z', '2026-09-08T23:59'],
  ['America/St_Johns', '2026-01-01T03:00:00Z', '2025-12-31T23:30'],
  ['America/Los_Angeles', '2026-03-08T09:59:00Z', '2026-03-08T01:59'],
  ['America/Los_Angeles', '2026-03-08T10:00:00Z', '2026-03-08T03:00'],
])('In %s, %s is %s on the wall', (timeZone, instant, expected) => {
  expect(wallClockIn(timeZone)(instant)).toBe(Date.parse(`${expected}Z`));
});

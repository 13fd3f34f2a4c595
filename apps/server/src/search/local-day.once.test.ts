import { expect, test } from 'vitest';
import { endOfDay, startOfDay } from './local-day';

test.each([
  ['UTC', '2026-09-08', '2026-09-08T00:00:00.000Z', '2026-09-08T23:59:59.999Z'],
  ['Asia/Kathmandu', '2026-09-08', '2026-09-07T18:15:00.000Z', '2026-09-08T18:14:59.999Z'],
  ['Pacific/Kiritimati', '2026-12-31', '2026-12-30T10:00:00.000Z', '2026-12-31T09:59:59.999Z'],
  // The clocks skip midnight on the first of these days, and repeat an hour on the second.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z', '2024-09-09T02:59:59.999Z'],
  ['America/Santiago', '2024-04-06', '2024-04-06T03:00:00.000Z', '2024-04-07T03:59:59.999Z'],
])('In %s, %s runs from %s to %s', (timeZone, day, start, end) => {
  expect([startOfDay(day, timeZone), endOfDay(day, timeZone)]).toEqual([start, end]);
});

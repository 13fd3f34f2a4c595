import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@landslide/domain';
import { expect, test } from 'vitest';
import { later, reportBody, testServer } from '../../testing';

const allAt = (time: string) => ({ eventAt: time, createdAt: time, updatedAt: time });

test.each([
  ['2026-09-07T23:59:30+07:00', '2026-09-07T16:59:30.000Z'],
  ['2026-09-08T00:00:10+05:45', '2026-09-07T18:15:10.000Z'],
  ['2026-09-07T23:29:59.999-08:00', '2026-09-08T07:29:59.999Z'],
])('An event at %s comes back as the same instant in UTC', async (eventAt, utc) => {
  const reporter = await (await testServer()).signIn();
  const { id } = await reporter.file({ eventAt });

  expect((await reporter.read(id)).eventAt).toBe(utc);
});

test.each([
  ['a month in the outbox', -30 * DAY_MS, false],
  ['a clock five minutes fast', 5 * 60_000, false],
  ['a clock a day fast', DAY_MS, true],
  ['a clock back in 1970', -56 * 365 * DAY_MS, true],
])(
  'A report is accepted after %s, and flagged only if its clock is doubtful',
  async (_case, offsetMs, clockDoubtful) => {
    const reporter = await (await testServer()).signIn();
    const { id } = await reporter.file(allAt(later(offsetMs)));

    expect(await reporter.read(id)).toMatchObject({ clockDoubtful, eventAt: later(offsetMs) });
  },
);

test('An unchanged event time is not checked again, and a changed one is', async () => {
  const reporter = await (await testServer()).signIn();
  const { id, eventAt } = await reporter.file({ eventAt: later(-365 * DAY_MS) });

  expect((await reporter.file({ id, eventAt, updatedAt: later(DAY_MS), urgency: 'low' })).urgency).toBe(
    'low',
  );
  const retimed = reportBody({ id, eventAt: later(-364 * DAY_MS), updatedAt: later(2 * DAY_MS) });
  expect((await reporter.put(`/reports/${id}`, retimed)).body.fields).toHaveProperty('eventAt');
});

test('A report that was valid at Submit is accepted when an offline edit is the first to arrive', async () => {
  const reporter = await (await testServer()).signIn();
  const submittedAt = later(-10 * 365 * DAY_MS);
  const statusEvents = [{ id: randomUUID(), from: 'draft', to: 'queued', at: submittedAt }];

  expect(await reporter.file({ eventAt: submittedAt, statusEvents })).toMatchObject({
    status: 'submitted',
    clockDoubtful: true,
  });
});

test('an event time that was corrected after a fast clock was put right is taken', async () => {
  const reporter = await (await testServer()).signIn();
  const ahead = later(400 * DAY_MS);
  const { id } = await reporter.file({ eventAt: ahead, createdAt: ahead, updatedAt: ahead });
  const corrected = await reporter.file({ id, eventAt: later(-1000), updatedAt: later(400 * DAY_MS + 1) });
  expect(corrected.eventAt).toBe(later(-1000));
});

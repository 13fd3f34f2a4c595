import { HOUR_MS, type Report } from '@landslide/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { later, testServer } from '../../testing';

async function setUp() {
  const server = await testServer();
  const manager = await server.signIn('manager');
  return {
    manager,
    /** Each one an hour later than the one before. */
    async fileSeveral(count: number) {
      const ids: string[] = [];
      while (ids.length < count)
        ids.push((await manager.file({ eventAt: later((ids.length - count) * HOUR_MS) })).id);
      return ids as [string, string, string, string, string];
    },
    link: (id: string, sameAs: string | null, more = {}) =>
      manager.put(`/reports/${id}/assessment`, { sameAs, ...more }),
    verify: (id: string, assessment?: object) => manager.decide(id, 'verified', { assessment }),
    standing: () =>
      server.db
        .selectFrom('reports')
        .select(['id', 'event_facts as facts'])
        .where('stands_for_event', '=', true)
        .orderBy('event_at')
        .execute(),
    rows: () => server.db.selectFrom('reports').selectAll().orderBy('event_at').execute(),
  };
}

test('Five reports of one slide are one event, with the largest of each figure and never their sum', async () => {
  const { fileSeveral, verify, standing, rows } = await setUp();
  const [a, b, c, d, e] = await fileSeveral(5);
  await verify(c, { dead: 1 });
  await verify(a, { sameAs: c, dead: 2, injured: 0 });
  await verify(b, { sameAs: c, dead: 2, roadM: 40 });
  await verify(d, { sameAs: b, roadM: 25 });
  await verify(e, { sameAs: d });

  expect(await standing()).toMatchObject([
    { id: c, facts: { confirmedReports: 5, losses: { dead: 2, injured: 0, roadM: 40, missing: null } } },
  ]);
  expect((await rows()).map((row) => [row.event_id, row.event_facts?.reportId])).toEqual(
    Array(5).fill([c, c]),
  );
});

test('Rejecting the linked-to report hides nothing, and only confirmed reports give figures', async () => {
  const { manager, fileSeveral, verify, link, standing } = await setUp();
  const [root, unchecked, early, late] = await fileSeveral(4);
  await verify(late, { sameAs: root, dead: 1 });
  await verify(early, { sameAs: root });
  await link(unchecked, root, { dead: 50 });
  await manager.decide(unchecked, 'resolved');
  await manager.decide(root, 'rejected', { comment: 'Wrong place.', assessment: { dead: 9 } });
  await manager.decide(early, 'resolved');

  expect(await standing()).toMatchObject([
    { id: early, facts: { confirmedReports: 2, losses: { dead: 1 } } },
  ]);
});

test('A slide that is linked to its earlier crack stands for the event', async () => {
  const { manager, verify, standing } = await setUp();
  const [crack, slide] = [await manager.file({ type: 'crack' }), await manager.file()];
  await verify(crack.id);
  await verify(slide.id, { sameAs: crack.id });
  expect(await standing()).toMatchObject([{ id: slide.id }]);
});

test('Undoing a link takes the reports behind it along, and all that are affected come as changes', async () => {
  const { manager, fileSeveral, verify, link, standing } = await setUp();
  const [a, b, c, apart] = await fileSeveral(4);
  await verify(a, { dead: 1 });
  await verify(b, { sameAs: a });
  await verify(c, { sameAs: b, dead: 3 });
  await verify(apart);
  const { cursor } = (await manager.get('/reports')).body;

  await link(b, null);
  const changes: Report[] = (await manager.get(`/reports?since=${cursor}`)).body.reports;
  expect(Object.fromEntries(changes.map(({ id, eventId }) => [id, eventId]))).toEqual({
    [a]: a,
    [b]: b,
    [c]: b,
  });
  expect((await standing()).map(({ id, facts }) => [id, facts?.losses.dead])).toEqual([
    [a, 1],
    [b, 3],
    [apart, null],
  ]);
});

test('Of links made at the same moment that would close a cycle, the last is refused', async () => {
  const { fileSeveral, link, verify, rows } = await setUp();
  const [a, b, c] = await fileSeveral(3);
  const [replies] = await Promise.all([
    Promise.all([link(a, b), link(b, c), link(c, a)]),
    verify(a),
    verify(c),
  ]);

  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 422, body: { fields: { sameAs: expect.stringMatching(/cycle/) } } },
  ]);
  expect(new Set((await rows()).map((row) => row.event_id)).size).toBe(1);
});

test('After any links, undoings and decisions, the stored events are those that the links describe', async () => {
  const { manager, fileSeveral, link, rows } = await setUp();
  const ids = await fileSeveral(8);
  const someId = fc.constantFrom(...ids);
  const step = fc.record({
    id: someId,
    sameAs: fc.option(someId, { freq: 4 }),
    dead: fc.option(fc.nat(9)),
    to: fc.constantFrom(null, null, null, null, 'verified', 'verified', 'resolved'),
  });

  for (const { id, sameAs, dead, to } of fc.sample(step, { seed: 11, numRuns: 60 })) {
    const { status } = await (to
      ? manager.post(`/reports/${id}/status`, { to, assessment: { sameAs, dead } })
      : link(id, sameAs, { dead }));
    expect([200, 422]).toContain(status);

    const all = await rows();
    const rootOf = (of: string): string => {
      const parent = all.find((row) => row.id === of)!.assessment?.sameAs;
      return parent ? rootOf(parent) : of;
    };
    for (const row of all) {
      const root = rootOf(row.id);
      const confirmed = all.filter((other) => other.confirmed_at && rootOf(other.id) === root);
      const stands = confirmed.find((other) => other.id === root) ?? confirmed[0];
      const figures = confirmed.flatMap(({ assessment }) => assessment?.dead ?? []);
      expect(row).toMatchObject({
        event_id: root,
        stands_for_event: row === stands,
        event_facts: stands
          ? { reportId: stands.id, losses: { dead: figures.length > 0 ? Math.max(...figures) : null } }
          : null,
      });
    }
  }
});

import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer, type Client } from '../../testing';
import { changed } from './changed';

/** Keeps the latest revision of each report, as a phone or a mirror does. */
function follower(reader: Client) {
  const revisions = new Map<string, number>();
  let cursor = '';
  let repeats = 0;

  async function catchUp(): Promise<void> {
    const { body } = await reader.get(`/reports?since=${cursor}&limit=7`);
    for (const { id, revision } of body.reports) {
      if (revision <= (revisions.get(id) ?? 0)) repeats++;
      revisions.set(id, revision);
    }
    cursor = body.cursor;
    if (body.more) await catchUp();
  }
  return { revisions, catchUp, repeats: () => repeats };
}

test('A slow transaction is not skipped, and holds up no report that commits before it', async () => {
  const server = await testServer();
  const manager = await server.signIn('manager');
  const slow = await manager.file();
  const { revisions, catchUp } = follower(manager);

  await server.db.transaction().execute(async (trx) => {
    await trx.updateTable('reports').set(changed(server.context.clock)).execute();
    const quick = await manager.file();
    await catchUp();
    expect(Object.fromEntries(revisions)).toEqual({ [slow.id]: 1, [quick.id]: 1 });
  });
  await catchUp();

  expect(revisions.get(slow.id)).toBe(2);
});

test('A reader that follows the cursor beside sixteen writers misses nothing, and gets nothing twice', async () => {
  const server = await testServer();
  const manager = await server.signIn('manager');
  const { revisions, catchUp, repeats } = follower(manager);

  async function write(writer: number): Promise<void> {
    const reporter = await server.signIn();
    for (let round = 0; round < 15; round++) {
      const { id } = await reporter.file();
      if (round % 3 === 0) await manager.decide(id, 'verified');
      if (round % 3 === 1) await commitLate(id, writer);
    }
  }

  /** Takes its transaction id early and commits after others have. */
  const commitLate = (id: string, lateMs: number) =>
    server.db.transaction().execute(async (trx) => {
      await trx.updateTable('reports').set(changed(server.context.clock)).where('id', '=', id).execute();
      await sql`select pg_sleep(${lateMs / 250})`.execute(trx);
    });

  let isWriting = true;
  const writing = Promise.all(Array.from({ length: 16 }, (_, writer) => write(writer))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await catchUp();
  await writing;
  await catchUp();

  const stored = await server.db.selectFrom('reports').select(['id', 'revision']).execute();
  expect(stored).toHaveLength(240);
  expect(revisions).toEqual(new Map(stored.map(({ id, revision }) => [id, revision])));
  expect(repeats()).toBe(0);
});

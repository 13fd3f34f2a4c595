import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testDatabase } from '../../testing';
import { migrate } from './migrate';

test('Both databases give the same values for the same query', async () => {
  const { rows } = await sql`
    select count(*) as whole, 1.5::numeric as fraction, ${'2026-09-08T14:30:00.12+07:00'}::timestamptz as time,
      '2026-09-08'::date as day, ${Buffer.from([0, 255])}::bytea as bytes, ${['a"', 'NULL']}::text[] as texts,
      ${'[{"a":null}]'}::jsonb as json`.execute(await testDatabase());

  expect(rows).toEqual([
    {
      whole: 1,
      fraction: 1.5,
      time: '2026-09-08T07:30:00.120Z',
      day: '2026-09-08',
      bytes: Buffer.from([0, 255]),
      texts: ['a"', 'NULL'],
      json: [{ a: null }],
    },
  ]);
});

test("A failed transaction undoes its own writes and nobody else's", async () => {
  const db = await testDatabase();
  const failing = db.transaction().execute(async (trx) => {
    await trx.insertInto('secrets').values({ name: 'undone', value: '' }).execute();
    await sql`select 1 / 0`.execute(trx);
  });
  await Promise.allSettled([failing, db.insertInto('secrets').values({ name: 'kept', value: '' }).execute()]);

  expect(await db.selectFrom('secrets').select('name').execute()).toEqual([{ name: 'kept' }]);
});

test('A database from a newer release is refused', async () => {
  const db = await testDatabase();
  await db.insertInto('migrations').values({ name: 'future' }).execute();
  const outcome = migrate(db).finally(() =>
    db.deleteFrom('migrations').where('name', '=', 'future').execute(),
  );

  await expect(outcome).rejects.toThrow('newer release');
});

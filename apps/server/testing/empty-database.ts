import { sql } from 'kysely';
import type { Db } from '../src/db/schema';

export async function emptyDatabase(db: Db): Promise<void> {
  await sql`
    do $$ declare name text; begin
      set local session_replication_role = replica;
      for name in select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations' loop
        execute format('delete from %I', name);
      end loop;
    end $$`.execute(db);
}

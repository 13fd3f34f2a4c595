import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Db } from './schema';

export interface Connection {
  query(
    text: string,
    values: unknown[],
  ): Promise<{ command: string; rowCount: number | null; rows: unknown[] }>;
  release(isBroken?: boolean): void;
}

/** Puts Kysely's PostgreSQL dialect over either driver. */
export function kyselyOver(pool: { connect(): Promise<Connection>; end(): Promise<void> }): Db {
  const adapted: PostgresPool = {
    // Kysely's type also has an overload for cursors, which nothing here uses.
    connect: () => pool.connect() as Promise<unknown> as Promise<PostgresPoolClient>,
    end: () => pool.end(),
  };
  return new Kysely({ dialect: new PostgresDialect({ pool: adapted }) });
}

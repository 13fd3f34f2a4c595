import pg from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ, BYTEA } = pg.types.builtins;

/** Sessions run in UTC, where rewriting `2026-09-08 07:30:00.12+00` is far quicker than making a `Date`. */
function toIso(text: string): string {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Both drivers read through these, so that a query gives the same values on either database. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: toIso,
  [BYTEA]: (text) => Buffer.from(text.slice('\\x'.length), 'hex'),
};

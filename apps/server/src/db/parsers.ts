import pg from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ, BYTEA } = pg.types.builtins;

/** Both drivers read through these, so that a query gives the same values on either database. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [BYTEA]: (text) => Buffer.from(text.slice('\\x'.length), 'hex'),
};

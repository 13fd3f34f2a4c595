import { z } from 'zod';
import type { Cell, ColumnType, Publisher } from './column';
import { REPORT_COLUMNS } from './report-columns';
import type { FeedSource } from './source';

/** Every one of `REPORT_COLUMNS`, by name. */
export type FeedRow = Record<string, Cell>;

export const toFeedRow = (source: FeedSource, publisher: Publisher): FeedRow =>
  Object.fromEntries(REPORT_COLUMNS.map((column) => [column.name, column.value(source, publisher) ?? null]));

const CELL_SCHEMAS = {
  text: z.string(),
  integer: z.int(),
  number: z.number(),
  boolean: z.boolean(),
  time: z.iso.datetime(),
  date: z.iso.date(),
} satisfies Record<ColumnType, z.ZodType<Cell>>;

export const feedRowSchema = z.object(
  Object.fromEntries(
    REPORT_COLUMNS.map(({ name, type, meaning }) => [name, CELL_SCHEMAS[type].nullable().describe(meaning)]),
  ),
);

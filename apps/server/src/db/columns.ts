import type { ColumnType } from 'kysely';

/** A `jsonb` column: read as its value, and written as the text that `toJson` gives. */
export type Json<Value> = ColumnType<Value, JsonText<Value>, JsonText<Value>>;
type JsonText<Value> = null extends Value ? string | null : string;

/** Null stays SQL's null. Without this, `pg` would write an array as a PostgreSQL array. */
export function toJson(value: object): string;
export function toJson(value: object | null): string | null;
export function toJson(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

/** Statements that run once, in order, in one transaction. */
export type Migration = readonly string[];

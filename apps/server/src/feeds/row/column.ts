import type { Context } from '../../context';
import { wallClockIn } from './local-time';

/** A `time` is an ISO instant in UTC, and a `date` is YYYY-MM-DD. */
export type ColumnType = 'text' | 'integer' | 'number' | 'boolean' | 'time' | 'date';
export type Cell = string | number | boolean | null;

/** What a cell may depend on besides its record. */
export interface Publisher {
  origin: string;
  timeZone: string;
  /** The instant's wall-clock time in `timeZone`, as milliseconds that read correctly in UTC. */
  wallClockMs(instant: string): number;
}

export interface Column<Source> {
  name: string;
  type: ColumnType;
  /** The manual's entry, with the unit. */
  meaning: string;
  /** Undefined, like null, is unknown. */
  value(source: Source, publisher: Publisher): Cell | undefined;
}

export function publisherOf({ config, publicUrl }: Pick<Context, 'config' | 'publicUrl'>): Publisher {
  return { origin: publicUrl(), timeZone: config.timeZone, wallClockMs: wallClockIn(config.timeZone) };
}

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

/** The instant's day in the publisher's zone, as YYYY-MM-DD. */
export function localDay(instant: string, publisher: Publisher): string {
  const wall = new Date(publisher.wallClockMs(instant));
  return `${wall.getUTCFullYear()}-${twoDigits(wall.getUTCMonth() + 1)}-${twoDigits(wall.getUTCDate())}`;
}

/** One constructor for each type, so that a column's value is checked against its type. */
export function columnsOf<Source>() {
  const typed =
    <Value extends Cell>(type: ColumnType) =>
    (
      name: string,
      meaning: string,
      value: (source: Source, publisher: Publisher) => Value | null | undefined,
    ): Column<Source> => ({ name, type, meaning, value });
  return {
    text: typed<string>('text'),
    integer: typed<number>('integer'),
    number: typed<number>('number'),
    boolean: typed<boolean>('boolean'),
    time: typed<string>('time'),
    date: typed<string>('date'),
  };
}

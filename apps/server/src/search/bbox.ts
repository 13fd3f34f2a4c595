import { latitudeSchema, longitudeSchema } from '@landslide/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { readDecimal } from './query-values';

/** `west` is greater than `east` in a box that crosses the antimeridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

const cornersSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([, south, , north]) => south <= north);

export const bboxSchema = z.string().transform((text, check): Box => {
  const numbers = text.split(',').map(readDecimal);
  const hasHeights = numbers.length === 6 && numbers.every((value) => typeof value === 'number');
  const corners = cornersSchema.safeParse(hasHeights ? numbers.filter((_, index) => index % 3 < 2) : numbers);
  if (!corners.success) {
    check.addIssue('Give west,south,east,north in degrees, such as 103.5,22,104.5,23.');
    return z.NEVER;
  }
  const [west, south, east, north] = corners.data;
  return { west, south, east, north };
});

export function insideBox({ west, south, east, north }: Box) {
  const joiner = west <= east ? sql`and` : sql`or`;
  return sql<boolean>`(reports.site_lat between ${south} and ${north}
    and (reports.site_lng >= ${west} ${joiner} reports.site_lng <= ${east}))`;
}

import type { ReportFilters } from '@landslide/domain';
import type { z } from 'zod';
import type { Db } from '../../db/schema';
import type { Box } from '../../search/bbox';
import type { Column } from '../row/column';

export interface Selection {
  filters: ReportFilters;
  box?: Box | undefined;
  /** One feature's id. */
  id?: string;
}

export interface Extent extends Box {
  earliest: string | null;
  latest: string | null;
}

/** Reads on from the record with the key `after`. Each call is one short query and holds nothing open. */
export type Reader<Source> = (after: string | undefined, limit: number) => Promise<Source[]>;

/** A set of features in a fixed order, from which both the OGC collections and the files are written. */
export interface Layer<Source> {
  title: string;
  description: string;
  columns: readonly Column<Source>[];
  geometryType: 'Point' | 'MultiSurface';
  /** How many records one query reads, which bounds both memory and the time that others wait. */
  batchSize: number;
  idSchema: z.ZodType<string>;
  keySchema: z.ZodType;
  idOf(source: Source): string;
  /** Never changes for a record, so that paging holds under writes. */
  keyOf(source: Source): string;
  /** As GeoJSON text. */
  geometryOf(source: Source): string;
  reader(db: Db, selection: Selection): Reader<Source>;
  /** Stops counting at `most`. */
  count(db: Db, selection: Selection, most: number): Promise<number>;
  /** Undefined while the layer is empty. */
  extent(db: Db): Promise<Extent | undefined>;
}

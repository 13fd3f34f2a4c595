import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import type { ReportRow } from '../reports/tables';
import { allPhotosOf } from '../reports/versions';

export const FORMAT_VERSION = 1;

export const pathsIn = (folder: string) => ({
  /** Written last, so that its presence marks a whole backup. */
  manifest: join(folder, 'manifest.json'),
  database: join(folder, 'database.jsonl.gz'),
  photos: join(folder, 'photos'),
});

export const manifestSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  madeAt: z.string(),
  reports: z.int(),
  photos: z.int(),
  /** Photos that were removed or unreadable by the time they were to be copied. */
  missingPhotos: z.array(z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;

/** The dump's first line lists the migrations, its last is `end`, and each one between is a batch of rows. */
export type DumpLine = { migrations: string[] } | { table: string; rows: unknown[] } | { end: true };

export async function* readDump(file: string): AsyncGenerator<DumpLine> {
  // The error reaches the reader through the last stream.
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  for await (const text of createInterface({ input, crlfDelay: Infinity })) {
    const line = JSON.parse(text) as DumpLine;
    yield line;
    if ('end' in line) return;
  }
  throw new Error('the database dump is cut short');
}

/** The reports in one line of the dump. */
export function reportsIn(line: DumpLine) {
  const rows = 'table' in line && line.table === 'reports' ? line.rows : [];
  return rows as Pick<ReportRow, 'photos' | 'late_version'>[];
}

/** The photo files that one line of the dump names, each with its hash. */
export function filesIn(line: DumpLine): Map<string, string | null> {
  const photos = reportsIn(line).flatMap(allPhotosOf);
  return new Map(photos.flatMap(({ key, sha256 }) => (key ? [[key, sha256]] : [])));
}

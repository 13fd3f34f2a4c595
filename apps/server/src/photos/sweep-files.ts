import { DAY_MS } from '@landslide/domain';
import type { Context } from '../context';
import { allPhotosOf } from '../reports/versions';
import { reportIdOfKey, thumbnailKey } from './keys';

const BATCH_FILES = 500;

interface Candidate {
  key: string;
  reportId: string;
}

async function removeUnlisted({ db, photos }: Context, files: Candidate[]): Promise<void> {
  if (files.length === 0) return;
  const rows = await db
    .selectFrom('reports')
    .select(['id', 'photos', 'late_version'])
    .where(
      'id',
      'in',
      files.map(({ reportId }) => reportId),
    )
    .execute();
  const knownReports = new Set(rows.map(({ id }) => id));
  const inUse = new Set(
    rows.flatMap(allPhotosOf).flatMap(({ key }) => (key ? [key, thumbnailKey(key)] : [])),
  );
  // Files of unknown reports stay, so that a server started on the wrong database destroys nothing.
  for (const { key, reportId } of files)
    if (knownReports.has(reportId) && !inUse.has(key)) await photos.remove(key);
}

/** Removes the files that a crash left between writing a photo and recording it. */
export async function sweepFiles(context: Context, signal: AbortSignal): Promise<void> {
  const settledBeforeMs = context.clock.now() - DAY_MS;
  const batch: Candidate[] = [];
  for await (const { key, writtenAtMs } of context.photos.list()) {
    if (signal.aborted) return;
    const reportId = reportIdOfKey(key);
    if (reportId && writtenAtMs < settledBeforeMs) batch.push({ key, reportId });
    if (batch.length === BATCH_FILES) await removeUnlisted(context, batch.splice(0));
  }
  await removeUnlisted(context, batch);
}

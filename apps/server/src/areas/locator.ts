import type { Position, ReportArea } from '@landslide/domain';
import pLimit from 'p-limit';
import type { Db } from '../db/schema';
import { indexLevel, type LevelIndex } from './level-index';
import type { Polygon } from './shapes';

const AREAS_A_READ = 20;

export interface AreaLocator {
  /** At most one area a level. Called inside transactions, so it answers from memory. */
  locate(position: Position): ReportArea[];
  /** The code itself for an area that is no longer there. */
  nameOf(code: string): string;
  /** Reads each level that any process has replaced or removed since the last call. */
  refresh(): Promise<void>;
  /** Whether memory holds exactly the levels that `db` does. */
  isCurrent(db: Db): Promise<boolean>;
}

const readUploads = (db: Db) =>
  db.selectFrom('area_levels').select(['level', 'upload_id']).orderBy('level').execute();

async function* readAreas(db: Db, level: number) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await db
      .selectFrom('areas')
      .select(['code', 'name', 'geometry'])
      .where('level', '=', level)
      .where('code', '>', after)
      .orderBy('code')
      .limit(AREAS_A_READ)
      .execute();
    for (const { code, name, geometry } of rows)
      yield { area: { level, code, name }, polygons: geometry.coordinates as Polygon[] };
    after = rows.at(-1)?.code;
  }
}

export async function createAreaLocator(db: Db): Promise<AreaLocator> {
  let byUpload = new Map<string, LevelIndex>();
  const inTurn = pLimit(1);

  async function isCurrent(database: Db): Promise<boolean> {
    const uploads = await readUploads(database);
    return uploads.length === byUpload.size && uploads.every(({ upload_id }) => byUpload.has(upload_id));
  }

  // A level that was replaced while it was being read is found out of date at once, and read again.
  async function refresh(): Promise<void> {
    while (!(await isCurrent(db))) {
      const fresh = new Map<string, LevelIndex>();
      for (const { level, upload_id } of await readUploads(db))
        fresh.set(upload_id, byUpload.get(upload_id) ?? (await indexLevel(readAreas(db, level))));
      byUpload = fresh;
    }
  }

  await refresh();
  return {
    locate: (position) => [...byUpload.values()].flatMap((level) => level.find(position) ?? []),
    nameOf: (code) =>
      [...byUpload.values()].findLast(({ names }) => names.has(code))?.names.get(code) ?? code,
    refresh: () => inTurn(refresh),
    isCurrent,
  };
}

import { cleanText } from '@landslide/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/schema';
import { allOf } from '../../search/matching';
import { columnsOf } from '../row/column';
import { lossColumns } from '../row/loss-columns';
import { readAreaTotals, type AreaTotals } from './area-totals';
import type { Extent, Layer, Selection } from './layer';
import { touchesBox } from './touches-box';

interface AreaSource {
  id: string;
  level: number;
  code: string;
  name: string;
  geometry: string;
  totals: AreaTotals | null;
}

const { text, integer } = columnsOf<AreaSource>();

export const AREA_COLUMNS = [
  text('id', 'The level and the code, joined by a hyphen.', (area) => area.id),
  integer(
    'level',
    '1 for a province, 2 for a commune. Each level counts a report, so add up one only.',
    (area) => area.level,
  ),
  text('code', 'From the boundary file, with any leading zeros.', (area) => area.code),
  text('name', 'From the boundary file. Names repeat, so join on the code.', (area) => area.name),
  integer('reports', 'Reports of any status, except withdrawn ones.', (area) => area.totals?.reports ?? 0),
  integer('landslides', 'Verified slope failures, each event once.', (area) => area.totals?.landslides ?? 0),
  integer('warningSigns', 'Events on the watch list.', (area) => area.totals?.warningSigns ?? 0),
  ...lossColumns<AreaSource>((area) => area.totals),
];

const areaIdSchema = z
  .string()
  .overwrite(cleanText)
  .regex(/^\d-./, 'Give a level and a code, such as 1-VN-03.');

const levelAndCode = (id: string) => sql`(${Number(id.slice(0, 1))}, ${id.slice(2)})`;

function selected(db: Db, { filters: { area }, box, id }: Selection) {
  // The filter leaves out the reports of other areas, whose totals would then wrongly read 0.
  const chosen =
    area &&
    sql<boolean>`(code = ${area} or (level = 2 and code in (select area2_code from reports where area1_code = ${area})))`;
  return db
    .selectFrom('areas')
    .where(allOf(chosen, box && touchesBox(box), id && sql`(level, code) = ${levelAndCode(id)}`));
}

const areaLayer = (geometry: RawBuilder<string>, batchSize: number): Layer<AreaSource> => ({
  title: 'Areas',
  description:
    'Administrative areas with their counts and losses. A datetime filter sets the period counted.',
  columns: AREA_COLUMNS,
  geometryType: 'MultiSurface',
  batchSize,
  idSchema: areaIdSchema,
  keySchema: areaIdSchema,
  idOf: (area) => area.id,
  keyOf: (area) => area.id,
  geometryOf: (area) => area.geometry,

  reader: (db, selection) => async (after, limit) => {
    const areas = await selected(db, selection)
      .select([sql<string>`level || '-' || code`.as('id'), 'level', 'code', 'name', geometry.as('geometry')])
      .where(allOf(after && sql`(level, code) > ${levelAndCode(after)}`))
      .orderBy('level')
      .orderBy('code')
      .limit(limit)
      .execute();
    const totals = await readAreaTotals(db, areas, selection.filters);
    return areas.map((area) => ({ ...area, totals: totals.get(area.id) ?? null }));
  },

  async count(db, selection, most) {
    const { count } = await selected(db, selection)
      .select(sql<number>`count(*)`.as('count'))
      .executeTakeFirstOrThrow();
    return Math.min(count, most);
  },

  async extent(db) {
    const { rows } = await sql<Extent>`
      select min(west) as west, min(south) as south, max(east) as east, max(north) as north,
        null as earliest, null as latest
      from areas having count(*) > 0`.execute(db);
    return rows[0];
  },
});

/** One outline can be megabytes, so few are read at once. */
export const areasLayer = areaLayer(sql`geometry::text`, 51);
export const areasWithoutOutlines = areaLayer(sql`'null'`, 5000);

import { AREA_LEVELS, LOSS_FIGURES, type ReportFilters } from '@landslide/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { matching } from '../../search/matching';
import type { Losses } from '../row/loss-columns';
import { IS_LANDSLIDE, IS_WATCHED } from './report-layers';

export interface AreaTotals extends Losses {
  id: string;
  reports: number;
  landslides: number;
  warningSigns: number;
}

// A sum of nothing but nulls is null, so an area with no figure is unknown and not 0.
const LOSS_SUMS = LOSS_FIGURES.map(
  (loss) =>
    sql`sum((event_facts -> 'losses' -> ${sql.lit(loss)} #>> '{}')::numeric) filter (where stands_for_event) as ${sql.id(loss)}`,
);

/** The totals of those of the areas that have a matching report, by the area's id. */
export async function readAreaTotals(
  db: Db,
  areas: readonly { level: number; code: string }[],
  filters: ReportFilters,
): Promise<Map<string, AreaTotals>> {
  const byLevel = AREA_LEVELS.map((level) => {
    const code = sql.id(`area${level}_code`);
    const codes = areas.filter((area) => area.level === level).map((area) => area.code);
    return sql`
      select ${sql.lit(`${level}-`)} || ${code} as id,
        count(*) as reports,
        count(*) filter (where ${IS_LANDSLIDE}) as landslides,
        count(distinct event_id) filter (where ${IS_WATCHED}) as "warningSigns",
        ${sql.join(LOSS_SUMS)}
      from reports
      where ${codes.length > 0} and ${code} = any(${codes}) and not deleted and ${matching(filters)}
      group by ${code}`;
  });
  const { rows } = await sql<AreaTotals>`${sql.join(byLevel, sql` union all `)}`.execute(db);
  return new Map(rows.map((totals) => [totals.id, totals]));
}

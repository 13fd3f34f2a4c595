import { sql } from 'kysely';
import type { Box } from '../../search/bbox';
import type { Condition } from '../../search/matching';

/** A GeoJSON ring differs from PostgreSQL's own polygon only in its brackets. */
const asPolygon = (ring: string) => sql`translate(${sql.raw(ring)}::text, '[]', '()')::polygon`;

/** Whether a row of `areas` has any ground inside the box. Its envelope settles most cases. */
export function touchesBox(box: Box): Condition {
  const { west, south, east, north } = box;
  if (west > east)
    return sql`(${touchesBox({ ...box, east: 180 })} or ${touchesBox({ ...box, west: -180 })})`;

  const outline = sql`polygon(box(point(${west}, ${south}), point(${east}, ${north})))`;
  return sql`case
    when west > ${east} or east < ${west} or south > ${north} or north < ${south} then false
    when inner_lng between ${west} and ${east} and inner_lat between ${south} and ${north} then true
    else exists (
      select from json_array_elements(geometry -> 'coordinates') as part
      where ${asPolygon('(part -> 0)')} && ${outline} and not exists (
        select from json_array_elements(part) with ordinality as hole (ring, place)
        where place > 1 and ${asPolygon('ring')} @> ${outline}))
  end`;
}

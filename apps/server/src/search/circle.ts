import { EARTH_RADIUS_M, type Position } from '@landslide/domain';
import { sql } from 'kysely';

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
const ROUNDING_DEGREES = 1e-9;
/** Added to each angle. It rounds away values so near zero that PostgreSQL would refuse their square. */
const FULL_TURN = 360;

/** The haversine of the angle between a report's site and the centre, which grows with the distance. */
export function haversineFrom({ lat, lng }: Position) {
  const siteLat = sql`(reports.site_lat + ${sql.lit(FULL_TURN)})`;
  const siteLng = sql`(reports.site_lng + ${sql.lit(FULL_TURN)})`;
  return sql<number>`(sin(radians(${siteLat} - ${lat + FULL_TURN}) / 2) ^ 2
    + ${Math.cos((lat * Math.PI) / 180)} * cos(radians(${siteLat}))
      * sin(radians(${siteLng} - ${lng + FULL_TURN}) / 2) ^ 2)`;
}

export function insideCircle(centre: Position, radiusM: number) {
  const angle = radiusM / EARTH_RADIUS_M;
  if (angle >= Math.PI) return sql<boolean>`true`;
  // The band of latitudes spares most rows the trigonometry.
  const reach = toDegrees(angle) + ROUNDING_DEGREES;
  return sql<boolean>`(reports.site_lat between ${centre.lat - reach} and ${centre.lat + reach}
    and ${haversineFrom(centre)} <= ${Math.sin(angle / 2) ** 2})`;
}

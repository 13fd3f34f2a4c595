import { EARTH_RADIUS_M, type Position } from '@landslide/domain';
import { sql } from 'kysely';
import { insideBox, type Box } from './bbox';

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const ROUNDING_DEGREES = 1e-6;
/** Added to each angle. It rounds away values so near zero that PostgreSQL would refuse their square. */
const FULL_TURN = 360;

/** The haversine of the angle between a report's site and the centre, which grows with the distance. */
export function haversineFrom({ lat, lng }: Position) {
  const siteLat = sql`(reports.site_lat + ${sql.lit(FULL_TURN)})`;
  const siteLng = sql`(reports.site_lng + ${sql.lit(FULL_TURN)})`;
  return sql<number>`(sin(radians(${siteLat} - ${lat + FULL_TURN}) / 2) ^ 2
    + ${Math.cos(toRadians(lat))} * cos(radians(${siteLat}))
      * sin(radians(${siteLng} - ${lng + FULL_TURN}) / 2) ^ 2)`;
}

function boxAround({ lat, lng }: Position, angle: number): Box {
  const up = toDegrees(angle) + ROUNDING_DEGREES;
  const band = { south: lat - up, north: lat + up };
  const holdsAPole = Math.abs(lat) + up >= 90;
  if (holdsAPole) return { ...band, west: -180, east: 180 };
  const across = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat)))) + ROUNDING_DEGREES;
  const wrapped = (degrees: number) => ((degrees + 540) % FULL_TURN) - 180;
  return { ...band, west: wrapped(lng - across), east: wrapped(lng + across) };
}

export function insideCircle(centre: Position, radiusM: number) {
  const angle = radiusM / EARTH_RADIUS_M;
  if (angle >= Math.PI) return sql<boolean>`true`;
  // The box spares most rows the trigonometry.
  return sql<boolean>`(${insideBox(boxAround(centre, angle))}
    and ${haversineFrom(centre)} <= ${Math.sin(angle / 2) ** 2})`;
}

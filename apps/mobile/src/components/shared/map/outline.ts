import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';
import { wrapLongitude } from './camera';

const ANTARCTIC_LAT = -60;

/** The atlas is drawn on a sphere. On a flat map, a line that jumps the antimeridian would cross the world. */
function continuous(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous += wrapLongitude(lng - previous);
    return [Math.round(previous * 1000) / 1000, Math.round(lat * 1000) / 1000];
  });
}

const featureOf = (geometry: Geometry): Feature => ({ type: 'Feature', properties: {}, geometry });

let outline: FeatureCollection | undefined;

/** Land and land borders from Natural Earth (public domain), which ship with the app. */
export function worldOutline(): FeatureCollection {
  if (outline) return outline;
  const land = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .filter(([shore]) => shore?.some(([, lat = 0]) => lat > ANTARCTIC_LAT))
    .map(([shore = []]) => featureOf({ type: 'Polygon', coordinates: [continuous(shore)] }));
  const borders = mesh(atlas, atlas.objects.countries, (one, other) => one !== other).coordinates.map(
    (line) => featureOf({ type: 'LineString', coordinates: continuous(line) }),
  );
  outline = { type: 'FeatureCollection', features: [...land, ...borders] };
  return outline;
}

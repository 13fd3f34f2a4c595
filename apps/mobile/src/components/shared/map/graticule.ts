import type { Feature, FeatureCollection } from 'geojson';
import { wrapLongitude } from './camera';
import type { Bounds } from './map-props';

const LINES_ACROSS = 5;
const MAX_LAT = 85;
/** Labels run along the top and left edges, and stop this far short of a corner so that none is cut off. */
const LABEL_SHARE = 0.2;

/** The first of 1, 2 and 5 times a power of ten that keeps to a few lines across the view. */
function stepFor(spanDegrees: number) {
  const wanted = Math.min(spanDegrees / LINES_ACROSS, 20);
  const power = 10 ** Math.floor(Math.log10(wanted));
  return power * ([1, 2, 5].find((factor) => factor * power >= wanted) ?? 10);
}

function multiples(step: number, from: number, to: number) {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Labelled lines of latitude and longitude around the view. With no tiles, they are what one steers by. */
export function graticule(view: Bounds | null): FeatureCollection {
  const span = view ? Math.max(view.east - view.west, view.north - view.south) : 0;
  if (!view || !(span > 0)) return { type: 'FeatureCollection', features: [] };

  const step = stepFor(span);
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const middle = (view.west + view.east) / 2;
  const reach = Math.min(1.5 * span, 180);
  const [west, east] = [middle - reach, middle + reach];
  const [south, north] = [Math.max(view.south - span, -MAX_LAT), Math.min(view.north + span, MAX_LAT)];
  const line = (from: number[], to: number[]): Feature => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'LineString', coordinates: [from, to] },
  });
  const label = (degrees: number, coordinates: number[], anchor: string): Feature => ({
    type: 'Feature',
    properties: { label: `${degrees.toFixed(decimals)}°`, anchor },
    geometry: { type: 'Point', coordinates },
  });
  const labelledEast = view.east - (view.east - view.west) * LABEL_SHARE;
  const labelledNorth = view.north - (view.north - view.south) * LABEL_SHARE;

  return {
    type: 'FeatureCollection',
    features: [
      ...multiples(step, west, east).map((lng) => line([lng, south], [lng, north])),
      ...multiples(step, south, north).map((lat) => line([west, lat], [east, lat])),
      ...multiples(step, view.west, labelledEast).map((lng) =>
        label(wrapLongitude(lng), [lng, view.north], 'top-left'),
      ),
      ...multiples(step, view.south + step / 2, labelledNorth).map((lat) =>
        label(lat, [view.west, lat], 'bottom-left'),
      ),
    ],
  };
}

import type { Feature, FeatureCollection } from 'geojson';
import { wrapLongitude } from './camera';
import type { Bounds } from './map-props';

const LINES_ACROSS = 5;
const MAX_LAT = 85;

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
  const line = (degrees: number, from: number[], to: number[]): Feature => ({
    type: 'Feature',
    properties: { label: `${degrees.toFixed(decimals)}°` },
    geometry: { type: 'LineString', coordinates: [from, to] },
  });

  return {
    type: 'FeatureCollection',
    features: [
      ...multiples(step, west, east).map((lng) => line(wrapLongitude(lng), [lng, south], [lng, north])),
      ...multiples(step, south, north).map((lat) => line(lat, [west, lat], [east, lat])),
    ],
  };
}

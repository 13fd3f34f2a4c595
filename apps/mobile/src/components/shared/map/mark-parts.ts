import { type Position, URGENCIES, type Urgency } from '@landslide/domain';
import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import { PIN_COLORS } from '@/theme/pin-colors';
import { MEDIA } from '@/theme/tokens';
import type { Palette } from '@/theme/use-palette';
import { lngLatOf } from './camera';
import { PIN_EDGE_PT, PIN_RADIUS_PT } from './pin-sizes';
import type { ScenePart, SceneSource } from './scene-part';

export const REPORTS_PART = 'reports';

const COUNT: ExpressionSpecification = ['get', 'count'];
const IS_GROUP: ExpressionSpecification = ['>', COUNT, 1];
const edge = (color: string) => ({ 'circle-stroke-color': color, 'circle-stroke-width': PIN_EDGE_PT });

function byUrgency(valueOf: (urgency: Urgency) => string | number): ExpressionSpecification {
  const [least, ...others] = URGENCIES;
  const steps = others.flatMap((urgency, index) => [index + 1, valueOf(urgency)]);
  return ['step', ['get', 'rank'], valueOf(least), ...steps];
}

/** Pins that would overlap become one circle with their number, in the colour of the most urgent. */
export function reportsPart(data: FeatureCollection, palette: Palette, font: string): ScenePart {
  const source: SceneSource = {
    type: 'geojson',
    data,
    cluster: true,
    clusterRadius: 44,
    clusterProperties: {
      count: [['+', ['accumulated'], COUNT], COUNT],
      rank: [
        ['max', ['accumulated'], ['get', 'rank']],
        ['get', 'rank'],
      ],
    },
  };
  return {
    id: REPORTS_PART,
    source,
    layers: [
      {
        type: 'circle',
        layout: { 'circle-sort-key': ['get', 'rank'] },
        paint: {
          ...edge(palette.ink),
          'circle-color': byUrgency((urgency) => PIN_COLORS[urgency].fill),
          'circle-radius': [
            'case',
            IS_GROUP,
            ['step', COUNT, 15, 100, 18, 1000, 22],
            byUrgency((urgency) => PIN_RADIUS_PT[urgency]),
          ],
        },
      },
      {
        type: 'symbol',
        filter: IS_GROUP,
        layout: {
          'text-field': ['to-string', COUNT],
          'text-font': [font],
          'text-size': 13,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': byUrgency((urgency) => PIN_COLORS[urgency].ink) },
      },
    ],
  };
}

export function myLocationPart(position: Position, { blue }: Palette): ScenePart {
  const geometry = { type: 'Point', coordinates: lngLatOf(position) } as const;
  return {
    id: 'my-location',
    source: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [{ type: 'Feature', properties: {}, geometry }] },
    },
    layers: [
      { type: 'circle', paint: { 'circle-color': blue, 'circle-opacity': 0.2, 'circle-radius': 18 } },
      { type: 'circle', paint: { ...edge(MEDIA.ink), 'circle-color': blue, 'circle-radius': 6 } },
    ],
  };
}

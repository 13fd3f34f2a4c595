import { type Pin, type PinCell, type Pins, urgencyRank } from '@landslide/domain';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { lngLatOf } from './camera';

const pointOf = (mark: Pin | PinCell): Feature<Point> => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: lngLatOf(mark) },
  properties: {
    rank: urgencyRank(mark.urgency),
    ...('id' in mark ? { reportId: mark.id, count: 1 } : { count: mark.count }),
  },
});

export const reportFeatures = ({ pins, cells }: Pins): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [...pins, ...cells].map(pointOf),
});

/** What a tap on these features means: open a report, or look closer at a group of them. */
export function tapTarget(
  features: readonly Pick<Feature, 'geometry' | 'properties'>[],
): { reportId: string } | { group: number[] } | null {
  const [top] = features;
  const reportId: unknown = top?.properties?.reportId;
  if (typeof reportId === 'string') return { reportId };
  return top?.geometry.type === 'Point' ? { group: top.geometry.coordinates } : null;
}

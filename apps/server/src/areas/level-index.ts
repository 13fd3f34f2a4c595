import type { Position, ReportArea } from '@landslide/domain';
import Flatbush from 'flatbush';
import { boxOf, crossing, sizeOf, type Polygon } from './shapes';

/** Outlines are indexed in runs of this many edges, so a coast of a million points costs a look-up little. */
const RUN_EDGES = 32;

interface Part {
  area: ReportArea;
  size: number;
}

interface Run {
  part: Part;
  /** Longitude and latitude in turn. */
  points: Float64Array;
}

function crossesEastOf({ points }: Run, { lat, lng }: Position): boolean {
  let isOdd = false;
  for (let at = 0; at + 3 < points.length; at += 2) {
    const crossedAt = crossing(
      lat,
      points[at] ?? 0,
      points[at + 1] ?? 0,
      points[at + 2] ?? 0,
      points[at + 3] ?? 0,
    );
    if (crossedAt > lng) isOdd = !isOdd;
  }
  return isOdd;
}

/** A town drawn over its province, with no hole cut for it, is the smaller of the two. */
const bySize = (a: Part, b: Part) => a.size - b.size || (a.area.code < b.area.code ? -1 : 1);

export type LevelIndex = (position: Position) => ReportArea | undefined;

/** Takes the areas one at a time, so that a large level is never all in memory as GeoJSON. */
export async function indexLevel(
  areas: AsyncIterable<{ area: ReportArea; polygons: Polygon[] }>,
): Promise<LevelIndex> {
  const runs: Run[] = [];
  const corners: [number, number, number, number][] = [];
  for await (const { area, polygons } of areas) {
    for (const polygon of polygons) {
      const part = { area, size: sizeOf(polygon) };
      for (const ring of polygon) {
        const flat = new Float64Array(ring.length * 2);
        for (const [index, point] of ring.entries()) flat.set(point, index * 2);
        for (let start = 0; start < ring.length - 1; start += RUN_EDGES) {
          const end = start + RUN_EDGES + 1;
          const { west, south, east, north } = boxOf([ring.slice(start, end)]);
          runs.push({ part, points: flat.subarray(start * 2, end * 2) });
          corners.push([west, south, east, north]);
        }
      }
    }
  }
  if (runs.length === 0) return () => undefined;

  const index = new Flatbush(runs.length);
  for (const box of corners.splice(0)) index.add(...box);
  index.finish();

  // A line drawn east from a point crosses the rings of the polygon that holds it an odd number of times.
  return (position) => {
    const holders = new Set<Part>();
    for (const found of index.search(position.lng, position.lat, Infinity, position.lat)) {
      const run = runs[found];
      if (run && crossesEastOf(run, position) && !holders.delete(run.part)) holders.add(run.part);
    }
    return [...holders].sort(bySize)[0]?.area;
  };
}

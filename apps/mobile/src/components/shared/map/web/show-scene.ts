import type { GeoJSONSource, Map as WebMap } from 'maplibre-gl';
import { layerIdOf, type ScenePart } from '../scene-part';

/** Changes a browser map from one scene to the next, touching only the parts that differ. */
export function showScene(map: WebMap, shown: readonly ScenePart[], next: readonly ScenePart[]) {
  for (const { id, layers } of shown.filter((part) => !next.some(({ id }) => id === part.id))) {
    layers.forEach((_layer, index) => map.removeLayer(layerIdOf(id, index)));
    map.removeSource(id);
  }

  let layerAbove: string | undefined;
  for (const { id, source, layers } of [...next].reverse()) {
    const before = shown.find((part) => part.id === id)?.source;
    if (!before) {
      map.addSource(id, source);
      layers.forEach((layer, index) =>
        map.addLayer({ ...layer, id: layerIdOf(id, index), source: id }, layerAbove),
      );
    } else if (before.type === 'geojson' && source.type === 'geojson' && before.data !== source.data) {
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
    layerAbove = layerIdOf(id, 0);
  }
}

import type { Batches } from '../layers/batches';
import type { Layer } from '../layers/layer';
import type { Publisher } from '../row/column';
import { chunksOf, type Chunks } from './table';

/** Members to splice in before an object's closing brace. */
const moreMembers = (members: object) =>
  JSON.stringify(members)
    .replace(/^\{(?=")/, '{,')
    .slice(1);

/** Writes a feature's text directly, which is several times faster than building an object of a hundred keys. */
function featureWriter<Source>(layer: Layer<Source>, publisher: Publisher) {
  const properties = layer.columns.map((column, index) => {
    const key = `${index > 0 ? ',' : ''}"${column.name}":`;
    return { column, key, unknown: `${key}null` };
  });

  return (source: Source, end = '}') => {
    let text = `{"type":"Feature","id":${JSON.stringify(layer.idOf(source))},"geometry":${layer.geometryOf(source)},"properties":{`;
    for (const { column, key, unknown } of properties) {
      const value = column.value(source, publisher) ?? null;
      text += value === null ? unknown : key + JSON.stringify(value);
    }
    return `${text}}${end}`;
  };
}

export const featureText = <Source>(
  layer: Layer<Source>,
  source: Source,
  publisher: Publisher,
  members: object,
) => featureWriter(layer, publisher)(source, moreMembers(members));

/** One feature a line. `members` is asked for once the features are written. */
export function geojsonChunks<Source>(
  layer: Layer<Source>,
  batches: Batches<Source>,
  publisher: Publisher,
  members: () => object = () => ({}),
): Chunks {
  const write = featureWriter(layer, publisher);
  return chunksOf(batches, {
    head: '{"type":"FeatureCollection","features":[',
    record: (source, index) => (index > 0 ? ',\n' : '\n') + write(source),
    tail: () => `\n]${moreMembers(members())}\n`,
  });
}

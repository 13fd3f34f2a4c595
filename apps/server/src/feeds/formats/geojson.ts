import type { Batches } from '../layers/batches';
import type { Layer } from '../layers/layer';
import type { Cell, Publisher } from '../row/column';
import { Output } from './output';
import { chunksOf, type Chunks } from './table';

/** The end of an open object: these members, if any, and the closing brace. */
const moreMembers = (members: object) =>
  JSON.stringify(members)
    .replace(/^\{(?=")/, '{,')
    .slice(1);

const NEEDS_ESCAPES = /["\\\p{Cc}]/u;

function writeValue(output: Output, value: NonNullable<Cell>): void {
  if (typeof value !== 'string') output.text(String(value));
  else if (NEEDS_ESCAPES.test(value)) output.text(JSON.stringify(value));
  else output.text('"').text(value).text('"');
}

/**
 * Writes a feature up to its closing brace. Most of its bytes are names and nulls, so they are copied from a
 * row of nothing but nulls, and only the known values are written in between.
 */
function featureWriter<Source>(layer: Layer<Source>, publisher: Publisher) {
  const nulls = Buffer.from(
    JSON.stringify(Object.fromEntries(layer.columns.map(({ name }) => [name, null]))),
  );
  const places = layer.columns.map((column) => {
    const key = `"${column.name}":`;
    return { column, at: nulls.indexOf(key) + Buffer.byteLength(key) };
  });

  return (output: Output, source: Source): Output => {
    writeValue(output.text('{"type":"Feature","id":'), layer.idOf(source));
    output.text(',"geometry":').text(layer.geometryOf(source)).text(',"properties":');
    let reached = 0;
    for (const { column, at } of places) {
      const value = column.value(source, publisher) ?? null;
      if (value === null) continue;
      writeValue(output.bytes(nulls, reached, at), value);
      reached = at + 'null'.length;
    }
    return output.bytes(nulls, reached);
  };
}

export function featureBytes<Source>(
  layer: Layer<Source>,
  source: Source,
  publisher: Publisher,
  members: object,
): Buffer {
  return featureWriter(layer, publisher)(new Output(), source).text(moreMembers(members)).take();
}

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
    record: (output, source, index) => write(output.text(index > 0 ? ',\n' : '\n'), source).text('}'),
    tail: () => `\n]${moreMembers(members())}\n`,
  });
}

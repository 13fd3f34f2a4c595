import type { Batches } from '../layers/batches';
import type { Column, Publisher } from '../row/column';
import { Output } from './output';

/** Another database's column has only a name and a value here. */
export type TableColumn<Source> = Pick<Column<Source>, 'name' | 'value'> &
  Partial<Pick<Column<Source>, 'type'>>;

export interface Table<Source> {
  columns: readonly TableColumn<Source>[];
  batches: Batches<Source>;
  publisher: Publisher;
}

/** A file as it is written. Nothing comes before the first batch is read, so an early failure is still an error reply. */
export type Chunks = AsyncIterable<Buffer>;

/** One chunk for each batch, between a head and a tail. */
export async function* chunksOf<Source>(
  batches: Batches<Source>,
  parts: { head: string; record(output: Output, source: Source, index: number): void; tail?(): string },
): Chunks {
  const output = new Output().text(parts.head);
  let index = 0;
  for await (const batch of batches) {
    for (const source of batch) parts.record(output, source, index++);
    yield output.take();
  }
  if (parts.tail) yield Buffer.from(parts.tail());
}

import {
  CSV_DELIMITERS,
  EXPORT_FILES,
  exportPath,
  type CsvDelimiter,
  type ExportFile,
} from '@landslide/domain';
import { z } from 'zod';
import { instant } from '../../clock';
import type { Db } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import type { Subject } from '../../http/subject';
import { filterQuerySchema, filtersOf } from '../../search/filter-query';
import { optional } from '../../search/query-values';
import { csvChunks } from '../formats/csv';
import { geojsonChunks } from '../formats/geojson';
import { sendChunks } from '../formats/send-chunks';
import type { Chunks, Table } from '../formats/table';
import { XLSX_RECORDS_MAX, xlsxChunks } from '../formats/xlsx';
import { areasWithoutOutlines } from '../layers/area-layers';
import { batchesOf, type Batches } from '../layers/batches';
import type { Layer, Selection } from '../layers/layer';
import { eventsLayer, landslidesLayer, reportsLayer } from '../layers/report-layers';
import { localDay, publisherOf, type Publisher } from '../row/column';
import { COOLR_COLUMNS, toCoolrRecords } from './coolr';
import { DESINVENTAR_COLUMNS } from './desinventar';
import { toCards } from './desinventar-cards';

interface Order {
  db: Db;
  selection: Selection;
  publisher: Publisher;
  delimiter: CsvDelimiter;
}

const tableOf = <Source>(layer: Layer<Source>, { db, selection, publisher }: Order): Table<Source> => ({
  columns: layer.columns,
  batches: batchesOf(db, layer, selection),
  publisher,
});

async function* workbook<Source>(layer: Layer<Source>, order: Order): Chunks {
  if ((await layer.count(order.db, order.selection, XLSX_RECORDS_MAX + 1)) > XLSX_RECORDS_MAX)
    throw new Refusal(
      'invalid_input',
      `A sheet holds ${XLSX_RECORDS_MAX} rows. Narrow the filters, or take the CSV.`,
    );
  yield* xlsxChunks(layer.title, tableOf(layer, order));
}

/** A CSV in another database's columns. */
function foreignCsv<Source, Record>(
  layer: Layer<Source>,
  convert: (batch: Source[]) => Record[] | Promise<Record[]>,
  columns: Table<Record>['columns'],
  { db, selection, publisher, delimiter }: Order,
): Chunks {
  async function* converted(): Batches<Record> {
    for await (const batch of batchesOf(db, layer, selection)) yield await convert(batch);
  }
  return csvChunks({ columns, batches: converted(), publisher }, delimiter);
}

const EXPORTS: Record<ExportFile, { summary: string; write(order: Order): Chunks }> = {
  'reports.csv': {
    summary: 'The matching reports as CSV',
    write: (order) => csvChunks(tableOf(reportsLayer, order), order.delimiter),
  },
  'reports.xlsx': {
    summary: 'The matching reports as a workbook',
    write: (order) => workbook(reportsLayer, order),
  },
  'reports.geojson': {
    summary: 'The matching reports as GeoJSON',
    write: ({ db, selection, publisher }) =>
      geojsonChunks(reportsLayer, batchesOf(db, reportsLayer, selection), publisher),
  },
  'areas.csv': {
    summary: "Each area's totals of the matching reports, as CSV",
    write: (order) => csvChunks(tableOf(areasWithoutOutlines, order), order.delimiter),
  },
  'areas.xlsx': {
    summary: "Each area's totals of the matching reports, as a workbook",
    write: (order) => workbook(areasWithoutOutlines, order),
  },
  'coolr.csv': {
    summary: "Verified landslides in the columns of NASA's COOLR",
    write: (order) => foreignCsv(landslidesLayer, toCoolrRecords, COOLR_COLUMNS, order),
  },
  'desinventar.csv': {
    summary: 'Verified events as DesInventar cards',
    write: (order) => foreignCsv(eventsLayer, (rows) => toCards(order.db, rows), DESINVENTAR_COLUMNS, order),
  },
};

const delimiterParam = z
  .string()
  .overwrite((text) => ({ ',': 'comma', ';': 'semicolon' })[text] ?? text.trim().toLowerCase())
  .pipe(z.enum(CSV_DELIMITERS, 'Choose comma or semicolon.'));

/** Strict, since a misspelt filter would otherwise give a file that holds more than its reader believes. */
const querystring = z.strictObject({
  ...filterQuerySchema.shape,
  delimiter: optional(delimiterParam).describe('For CSV. The semicolon form writes decimal commas.'),
  api_key: z.string().optional(),
});

export const exportRoutes: Subject = (app, context) => {
  for (const file of Object.keys(EXPORTS) as ExportFile[]) {
    const schema = { summary: EXPORTS[file].summary, querystring };
    const mediaType = EXPORT_FILES[file].replace(/^text\/.*/, '$&; charset=utf-8');

    app.get(exportPath(file), { config: { access: 'feed-reader' }, schema }, ({ query }, reply) => {
      const publisher = publisherOf(context);
      const selection = { filters: filtersOf(query, publisher.timeZone) };
      const today = localDay(instant(context.clock), publisher);
      reply.header('content-disposition', `attachment; filename="${file.replace('.', `-${today}.`)}"`);
      const order = { db: context.db, selection, publisher, delimiter: query.delimiter ?? 'comma' };
      return sendChunks(reply, mediaType, EXPORTS[file].write(order));
    });
  }
};

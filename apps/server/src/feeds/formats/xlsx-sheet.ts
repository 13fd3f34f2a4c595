import { DAY_MS } from '@landslide/domain';
import type { Cell, ColumnType, Publisher } from '../row/column';
import type { Output } from './output';
import { chunksOf, type Chunks, type Table } from './table';
import { DECLARATION, MAIN_NAMESPACE, STYLES } from './xlsx-parts';

const DAYS_BEFORE_1970 = 25_569;
const FROZEN_HEADING =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** Excel decodes `_x0041_` as a character, unless its underscore is itself written that way. */
const SPECIAL = /[&<>\r]|_(?=x[\da-fA-F]{4}_)/g;
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\r': '&#13;',
  _: '_x005F_',
};

const escaped = (special: string) => ESCAPES[special] ?? special;

const cellKind = (start: string, end: string) => ({ start: Buffer.from(start), end: Buffer.from(end) });
const valueKind = (attributes: string) => cellKind(`"${attributes}><v>`, '</v></c>');
/** An inline string is text whatever it starts with, and needs no table of all strings in memory. */
const TEXT = cellKind('" t="inlineStr"><is><t>', '</t></is></c>');
const NUMBER = valueKind('');
const BOOLEAN = valueKind(' t="b"');
const TIME = valueKind(` s="${STYLES.time}"`);
const DATE = valueKind(` s="${STYLES.date}"`);

const serialOf = (ms: number) => String(ms / DAY_MS + DAYS_BEFORE_1970);

/** Writes all of a cell that follows its address. */
function writeCell(
  output: Output,
  value: NonNullable<Cell>,
  type: ColumnType | undefined,
  publisher: Publisher,
): Output {
  const write = ({ start, end }: typeof TEXT, content: string) =>
    output.bytes(start).text(content).bytes(end);
  if (typeof value !== 'string')
    return write(typeof value === 'number' ? NUMBER : BOOLEAN, String(Number(value)));
  if (type === 'time') return write(TIME, serialOf(publisher.wallClockMs(value)));
  if (type === 'date') return write(DATE, serialOf(Date.parse(value)));
  return write(TEXT, value.search(SPECIAL) < 0 ? value : value.replace(SPECIAL, escaped));
}

const lettersOf = (index: number): string =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export function sheetChunks<Source>({ columns, batches, publisher }: Table<Source>): Chunks {
  const placed = columns.map((column, index) => ({ column, start: `<c r="${lettersOf(index)}` }));
  const headings = placed.map(
    ({ column, start }) =>
      `${start}1" s="${STYLES.heading}" t="inlineStr"><is><t>${column.name}</t></is></c>`,
  );
  const widths = columns.map(({ name, type }, index) => {
    const chars =
      type === 'time' ? 22 + publisher.timeZone.length : Math.max(name.length + 4, type === 'text' ? 20 : 12);
    return `<col min="${index + 1}" max="${index + 1}" width="${chars}" customWidth="1"/>`;
  });
  let lastRow = 1;

  return chunksOf(batches, {
    head: `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">${FROZEN_HEADING}<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`,
    record(output, source) {
      const row = String(++lastRow);
      output.text(`<row r="${row}">`);
      for (const { column, start } of placed) {
        const value = column.value(source, publisher) ?? null;
        if (value !== null) writeCell(output.text(start).text(row), value, column.type, publisher);
      }
      output.text('</row>');
    },
    tail: () => `</sheetData><autoFilter ref="A1:${lettersOf(columns.length - 1)}${lastRow}"/></worksheet>`,
  });
}

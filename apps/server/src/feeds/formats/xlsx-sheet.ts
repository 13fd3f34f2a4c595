import { DAY_MS } from '@landslide/domain';
import type { Cell, ColumnType, Publisher } from '../row/column';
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

/** An inline string is text whatever it starts with, and needs no table of all strings in memory. */
const textCell = (text: string) =>
  ` t="inlineStr"><is><t>${text.replace(SPECIAL, (special) => ESCAPES[special] ?? special)}</t></is></c>`;

const momentCell = (style: number, ms: number) =>
  ` s="${style}"><v>${ms / DAY_MS + DAYS_BEFORE_1970}</v></c>`;

/** All of a cell that follows its address. */
function cellBody(value: NonNullable<Cell>, type: ColumnType | undefined, publisher: Publisher): string {
  if (typeof value === 'number') return `><v>${value}</v></c>`;
  if (typeof value === 'boolean') return value ? ' t="b"><v>1</v></c>' : ' t="b"><v>0</v></c>';
  if (type === 'time') return momentCell(STYLES.time, publisher.wallClockMs(value));
  return type === 'date' ? momentCell(STYLES.date, Date.parse(value)) : textCell(value);
}

const lettersOf = (index: number): string =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export function sheetChunks<Source>({ columns, batches, publisher }: Table<Source>): Chunks {
  const placed = columns.map((column, index) => ({ column, start: `<c r="${lettersOf(index)}` }));
  const headings = placed.map(
    ({ column, start }) => `${start}1" s="${STYLES.heading}"${textCell(column.name)}`,
  );
  const widths = columns.map(({ name, type }, index) => {
    const chars =
      type === 'time' ? 22 + publisher.timeZone.length : Math.max(name.length + 4, type === 'text' ? 20 : 12);
    return `<col min="${index + 1}" max="${index + 1}" width="${chars}" customWidth="1"/>`;
  });
  let lastRow = 1;

  return chunksOf(batches, {
    head: `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">${FROZEN_HEADING}<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`,
    record(source) {
      const row = `${++lastRow}"`;
      let text = `<row r="${row}>`;
      for (const { column, start } of placed) {
        const value = column.value(source, publisher) ?? null;
        if (value !== null) text += start + row + cellBody(value, column.type, publisher);
      }
      return `${text}</row>`;
    },
    tail: () => `</sheetData><autoFilter ref="A1:${lettersOf(columns.length - 1)}${lastRow}"/></worksheet>`,
  });
}

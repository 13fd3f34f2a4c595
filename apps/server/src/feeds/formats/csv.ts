import type { CsvDelimiter } from '@landslide/domain';
import type { Cell } from '../row/column';
import { chunksOf, type Chunks, type Table } from './table';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BOM = '\ufeff';
/** Spreadsheets take the full-width signs for formulas too. */
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;
/** Every delimiter is quoted in both forms, since a spreadsheet splits by its own locale's. */
const NEEDS_QUOTES = /[",;\t\r\n]/;
const NEEDS_CARE = new RegExp(`${STARTS_LIKE_FORMULA.source}|${NEEDS_QUOTES.source}`);

function textCell(text: string): string {
  if (!NEEDS_CARE.test(text)) return text;
  const inert = STARTS_LIKE_FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export function csvChunks<Source>(
  { columns, batches, publisher }: Table<Source>,
  form: CsvDelimiter,
): Chunks {
  const delimiter = form === 'semicolon' ? ';' : ',';
  const delimiters = Buffer.from(delimiter.repeat(columns.length - 1));

  function cell(value: NonNullable<Cell>): string {
    if (typeof value === 'string') return textCell(value);
    return form === 'semicolon' ? String(value).replace('.', ',') : String(value);
  }

  return chunksOf(batches, {
    head: `${BOM}${columns.map(({ name }) => name).join(delimiter)}\r\n`,
    record(output, source) {
      let reached = 0;
      columns.forEach((column, index) => {
        const value = column.value(source, publisher) ?? null;
        if (value === null) return;
        output.bytes(delimiters, reached, index).text(cell(value));
        reached = index;
      });
      output.bytes(delimiters, reached).text('\r\n');
    },
  });
}

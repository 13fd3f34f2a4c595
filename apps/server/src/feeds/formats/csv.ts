import type { CsvDelimiter } from '@landslide/domain';
import { chunksOf, type Chunks, type Table } from './table';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BOM = '\ufeff';
/** Spreadsheets take the full-width signs for formulas too. */
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;
/** Every delimiter is quoted in both forms, since a spreadsheet splits by its own locale's. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

function textCell(text: string): string {
  const inert = STARTS_LIKE_FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export function csvChunks<Source>(
  { columns, batches, publisher }: Table<Source>,
  form: CsvDelimiter,
): Chunks {
  const delimiter = form === 'semicolon' ? ';' : ',';
  const numberCell = (value: number) =>
    form === 'semicolon' ? String(value).replace('.', ',') : String(value);

  return chunksOf(batches, {
    head: `${BOM}${columns.map(({ name }) => name).join(delimiter)}\r\n`,
    record(source) {
      const cells = columns.map((column) => {
        const value = column.value(source, publisher) ?? null;
        if (value === null) return '';
        if (typeof value === 'number') return numberCell(value);
        return typeof value === 'string' ? textCell(value) : String(value);
      });
      return `${cells.join(delimiter)}\r\n`;
    },
  });
}

export const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
} as const;

/** Each is served at `/exports/<name>`, and takes the search filters. */
export const EXPORT_FILES = {
  'reports.xlsx': MEDIA_TYPES.xlsx,
  'reports.csv': MEDIA_TYPES.csv,
  'reports.geojson': MEDIA_TYPES.geojson,
  'areas.xlsx': MEDIA_TYPES.xlsx,
  'areas.csv': MEDIA_TYPES.csv,
  'coolr.csv': MEDIA_TYPES.csv,
  'desinventar.csv': MEDIA_TYPES.csv,
} as const;
export type ExportFile = keyof typeof EXPORT_FILES;

export const exportPath = (file: ExportFile) => `/exports/${file}`;

/** The values of `?delimiter=`. The semicolon form also writes decimal commas. */
export const CSV_DELIMITERS = ['comma', 'semicolon'] as const;
export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

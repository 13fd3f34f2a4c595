export * from './export-files';
export * from './keys';

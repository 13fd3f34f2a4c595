export * from './api-error';
export type * from './field-client';
export * from './photo-file-name';
export * from './ports';
export * from './snapshot';

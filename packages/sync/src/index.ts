export * from './api-error';
export * from './create-field-client';
export type * from './field-client';
export { readReply } from './net/read-reply';
export { photoFileName } from './photo-file-name';
export * from './ports';
export * from './snapshot';

import type { Migration } from '../db/columns';

export const directoryMigration: Migration = [];

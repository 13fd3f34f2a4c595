import type { Migration } from '../db/columns';

export const searchMigration: Migration = [];

import type { Migration } from '../db/columns';

export const rainMigration: Migration = [];

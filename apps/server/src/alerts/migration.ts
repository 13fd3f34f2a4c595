import type { Migration } from '../db/columns';

export const alertsMigration: Migration = [];

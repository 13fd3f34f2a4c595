import type { Migration } from '../db/columns';

export const feedsMigration: Migration = [];

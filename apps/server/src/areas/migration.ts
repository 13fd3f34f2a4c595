import type { Migration } from '../db/columns';

export const areasMigration: Migration = [];

import type { Migration } from '../db/columns';

export const assessmentsMigration: Migration = [];

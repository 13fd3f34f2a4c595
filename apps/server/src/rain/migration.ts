import type { Migration } from '../db/columns';

export const rainMigration: Migration = [
  `create index reports_owed_rain on reports (rain_due_at, event_at) where rain_due_at is not null`,
];

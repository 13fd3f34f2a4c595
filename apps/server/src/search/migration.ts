import type { Migration } from '../db/columns';

export const searchMigration: Migration = [
  // One narrow index answers every filter but the text, and grows only at its end, which costs filing little.
  `create index reports_by_arrival on reports (received_at, id)
    include (event_at, site_lat, site_lng, deleted, type, urgency, status, area1_code, area2_code)`,
];

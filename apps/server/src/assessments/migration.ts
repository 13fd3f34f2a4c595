import type { Migration } from '../db/columns';

export const assessmentsMigration: Migration = [
  `create table assessments (
    report_id uuid not null references reports on delete cascade,
    revision integer not null,
    assessment jsonb not null,
    primary key (report_id, revision)
  )`,
  // Neither index holds a newly filed report, so filing pays nothing for them.
  `create index reports_linked on reports (event_id) where event_id <> id`,
  `create index reports_standing on reports (received_at, id) where stands_for_event`,
];

import type { Migration } from '../db/columns';

export const alertsMigration: Migration = [
  `create table followers (name text primary key, cursor text not null)`,
  `create table webhooks (
    id uuid primary key,
    url text not null,
    secret text not null,
    cursor text,
    created_at timestamptz not null,
    last_delivered_at timestamptz
  )`,
  `create table webhook_retries (
    webhook_id uuid not null references webhooks on delete cascade,
    report_id uuid not null,
    attempts integer not null,
    due_at timestamptz not null,
    error text not null,
    primary key (webhook_id, report_id)
  )`,
  `create index on webhook_retries (webhook_id, due_at)`,
  `create table cap_messages (
    position bigserial primary key,
    id uuid not null unique,
    report_id uuid not null,
    type text not null,
    sender text not null,
    sent_at timestamptz not null,
    headline text not null,
    digest text not null,
    xml text not null
  )`,
  `create index on cap_messages (report_id)`,
  `create table urgent_arrivals (
    position bigserial primary key,
    report_id uuid not null,
    urgency text not null,
    noted_at timestamptz not null,
    unique (report_id, urgency)
  )`,
  `create table urgent_mail (
    user_id uuid primary key references users on delete cascade,
    told_up_to bigint not null,
    next_at timestamptz not null
  )`,
];

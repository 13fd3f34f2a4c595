import type { Migration } from '../db/columns';

export const feedsMigration: Migration = [
  `create table feed_keys (
    id uuid primary key,
    name text not null,
    photos boolean not null,
    key_hash text not null unique,
    ending text not null,
    created_at timestamptz not null
  )`,
];

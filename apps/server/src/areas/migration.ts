import type { Migration } from '../db/columns';

export const areasMigration: Migration = [
  `create table area_levels (
    level integer primary key,
    upload_id uuid not null,
    areas integer not null,
    skipped integer not null,
    code_field text not null,
    name_field text not null,
    uploaded_at timestamptz not null
  )`,
  `create table areas (
    level integer not null,
    code text collate "C" not null,
    name text not null,
    search_text text collate "C" not null,
    geometry json not null,
    west double precision not null,
    south double precision not null,
    east double precision not null,
    north double precision not null,
    inner_lat double precision not null,
    inner_lng double precision not null,
    primary key (level, code)
  )`,
  // Compressing digits takes longer than all the rest of storing them.
  `alter table areas alter geometry set storage external`,
  `create table area_assignment (
    cursor text,
    done integer not null,
    total integer not null,
    is_caught_up boolean not null
  )`,
  `create unique index on area_assignment ((true))`,
];

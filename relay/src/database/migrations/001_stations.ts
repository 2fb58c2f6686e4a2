import { sql, type Kysely } from 'kysely';

// `json` keeps key order, unlike `jsonb`, so a row that is read back serializes as it was written.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table snapshot_version (
      sequence integer primary key,
      version text not null unique,
      polled_at timestamptz not null,
      newest_price_at timestamptz
    );

    create table station (
      id text primary key,
      sequence integer not null,
      details_sequence integer not null,
      is_in_feed boolean not null,
      is_removed boolean not null,
      details json not null,
      declared_closure json,
      fuels json not null
    ) with (fillfactor = 80);

    create table station_name (
      station_id text primary key,
      name text,
      brand text
    );

    create table poll_state (
      is_singleton boolean primary key default true check (is_singleton),
      closures_polled_at timestamptz,
      short_file_station_count integer not null default 0,
      short_file_poll_count integer not null default 0
    );
    insert into poll_state default values;
  `.execute(database);
}

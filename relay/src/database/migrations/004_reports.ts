import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table report (
      id uuid primary key,
      station_id text not null,
      type text not null,
      fuel text,
      observed_price_milli integer,
      note text,
      created_at timestamptz not null,
      received_at timestamptz not null
    );
    create index on report (received_at, id);

    create table report_limit (
      install_id uuid not null,
      station_id text not null,
      type text not null,
      fuel text,
      created_at timestamptz not null,
      received_at timestamptz not null
    );
    create index on report_limit (install_id);
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

// The subscript of `prices_milli` is the Paris day, counted from 1970-01-01. Null is a gap.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table station_history (
      station_id text not null,
      fuel text not null,
      prices_milli smallint[] not null,
      primary key (station_id, fuel)
    );

    create table national_average (
      date date not null,
      fuel text not null,
      average_milli smallint not null,
      station_count integer not null,
      primary key (date, fuel)
    );
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The hash constraint on push_token is a tenth of the size of a unique index. It also keeps the
  // token out of the row's key, so that an upload never conflicts with a poll's key-share lock.
  // The key of alert_rule covers every column, so that matching reads no table page per rule.
  await sql`
    create table subscription (
      id bigint generated always as identity primary key,
      install_id uuid not null unique,
      push_token text not null,
      platform text not null,
      apns_environment text not null,
      locale text not null,
      token_error_count integer not null default 0,
      uploaded_at timestamptz not null,
      last_seen_at timestamptz not null,
      exclude using hash (push_token with =)
    ) with (fillfactor = 90);

    create table alert_rule (
      subscription_id bigint not null references subscription on delete cascade,
      station_id text not null,
      fuel text not null,
      on_drop boolean not null,
      on_restock boolean not null,
      threshold_milli integer,
      primary key (station_id, fuel, subscription_id) include (on_drop, on_restock, threshold_milli)
    );
    create index on alert_rule (subscription_id);

    create table drop_cooldown (
      subscription_id bigint not null references subscription on delete cascade,
      station_id text not null,
      fuel text not null,
      ends_at timestamptz not null,
      primary key (subscription_id, station_id, fuel)
    );

    create table queued_push (
      id bigint generated always as identity primary key,
      subscription_id bigint not null references subscription on delete cascade,
      platform text not null,
      event_id uuid not null,
      type text not null,
      station_id text not null,
      fuel text not null,
      price_milli integer not null,
      previous_price_milli integer,
      station_title text not null,
      city text not null,
      expires_at timestamptz not null,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null default now()
    );
    create index on queued_push (subscription_id);
    create index on queued_push (platform, next_attempt_at);
  `.execute(database);
}

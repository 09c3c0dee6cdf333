create table session_change_counters (
  user_id uuid primary key references users on delete cascade,
  change_number bigint not null
);

-- One row for each session that was ever written. Without a row in sessions, it is a tombstone.
create table session_versions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  change_number bigint not null,
  updated_at timestamptz not null,
  device_name text not null,
  device_writes jsonb not null,
  document_length integer not null,
  unique (user_id, change_number)
);

-- The columns after document are derived from it by the server.
create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  document jsonb not null,
  origin text not null,
  bow_type text not null,
  round_code text,
  is_rankable boolean not null,
  shot_date date not null,
  started_at timestamptz not null,
  finished_at timestamptz,
  total integer not null,
  x_count integer,
  ten_count integer,
  nine_count integer,
  arrow_count integer not null,
  average double precision,
  summary jsonb not null
);
create index on sessions (user_id, shot_date, started_at, id);

create table terms_acceptances (
  user_id uuid primary key references users on delete cascade,
  accepted_at timestamptz not null
);

create index on users (id) where suspended_at is not null;

-- A report outlives its reporter and its target, but not the reported account.
create table reports (
  id bigint generated always as identity primary key,
  reporter_id uuid references users on delete set null,
  reported_user_id uuid not null references users on delete cascade,
  target_kind text not null,
  target_id uuid not null,
  reason text not null,
  -- The caption, comment or name at the time of the report.
  reported_text text not null,
  media_id uuid references media on delete set null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  unique (reporter_id, target_kind, target_id)
);
create index on reports (reported_user_id);
create index on reports (media_id) where media_id is not null;
create index on reports (id) where resolved_at is null;

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_provider text not null check (auth_provider in ('apple', 'google')),
  auth_subject text not null,
  display_name text not null default '',
  role text not null default 'athlete',
  bow_type text not null default 'recurve',
  language text not null default 'en',
  is_minor boolean not null default false,
  is_private boolean not null default false,
  category jsonb,
  is_profile_complete boolean not null default false,
  latitude double precision,
  longitude double precision,
  permissions_asked jsonb not null default '{"camera": false, "photos": false, "mic": false}',
  verified_by_club_id uuid,
  pro_expires_at timestamptz,
  suspended_at timestamptz,
  created_at timestamptz not null,
  unique (auth_provider, auth_subject),
  check ((latitude is null) = (longitude is null))
);

create table auth_tokens (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on auth_tokens (user_id);

create table auth_nonces (
  nonce text primary key,
  expires_at timestamptz not null
);

create table apple_grants (
  user_id uuid not null references users on delete cascade,
  client_id text not null,
  refresh_token text not null,
  primary key (user_id, client_id)
);

-- Rows have no expiry: a phone can be offline for any length of time.
create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key uuid not null,
  primary key (user_id, key)
);

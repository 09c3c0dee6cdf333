create table clubs (
  id uuid primary key default gen_random_uuid(),
  -- Always an admin member. An account deletion hands the club over or deletes it first.
  owner_id uuid not null,
  name text not null,
  search_name text not null,
  verified boolean not null default false,
  currency text not null,
  time_zone text not null,
  invitation_code text not null unique,
  created_at timestamptz not null
);
create index on clubs (search_name, id);

create table club_teams (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  name text not null,
  search_name text not null,
  unique (club_id, search_name)
);

-- A row outlives its membership, because dues and attendance refer to it.
create table club_members (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  user_id uuid references users,
  former_user_id uuid references users,
  name text,
  search_name text not null,
  email text not null default '',
  phone text not null default '',
  membership_number text not null default '',
  role text not null check (role in ('admin', 'coach', 'athlete', 'referee')),
  team_id uuid references club_teams on delete set null,
  is_verified boolean not null default false,
  invitation_code text unique,
  inviter_member_id uuid,
  joined_at timestamptz not null,
  left_at timestamptz,
  was_removed boolean not null default false,
  merged_into_id uuid,
  unique (user_id, club_id),
  check (user_id is null or left_at is null)
);
create index on club_members (club_id, search_name, id) include (left_at);
create index on club_members (team_id, search_name, id);
create index on club_members (former_user_id) where former_user_id is not null;

-- A reference to users would deadlock when an owner and their successor are deleted together.
alter table clubs add foreign key (owner_id, id) references club_members (user_id, club_id)
  deferrable initially deferred;

create table club_join_requests (
  club_id uuid not null references clubs on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (club_id, user_id)
);
create index on club_join_requests (user_id);

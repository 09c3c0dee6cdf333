-- People appear in these tables only as club members, whose rows an account deletion anonymizes.
create table competitions (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  name text not null,
  date date not null,
  round_code text not null,
  status text not null default 'draft' check (status in ('draft', 'live', 'closed')),
  revision integer not null default 0,
  -- The last revision that changed more than some entries.
  reload_revision integer not null default 0,
  started_at timestamptz,
  closed_at timestamptz
);
create index on competitions (club_id, date, id);
create index on competitions (club_id) where status = 'live';

create table competition_referees (
  competition_id uuid not null references competitions on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  primary key (competition_id, member_id)
);
create index on competition_referees (member_id);

create table competition_entries (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions on delete cascade,
  member_id uuid references club_members on delete cascade,
  guest_name text,
  -- The id under which closing copies the card to the archer's history.
  session_id uuid not null unique default gen_random_uuid(),
  bow_type text not null,
  gender text not null,
  age_group text not null,
  slot_index integer not null,
  status text not null default 'active' check (status in ('active', 'retired', 'absent', 'disqualified')),
  -- Derived from the entry's ends, disputes and rulings.
  result jsonb not null,
  -- The competition's revision at the entry's last change.
  revision integer not null default 0,
  unique (member_id, competition_id),
  unique (competition_id, slot_index) deferrable,
  check ((member_id is null) <> (guest_name is null))
);

-- Entries with their archers, following a member who was merged into another.
create view competition_archers as
select entry.id, entry.competition_id, entry.session_id, entry.bow_type, entry.gender,
  entry.age_group, entry.slot_index, entry.status, entry.result, entry.revision, member.id as member_id,
  coalesce(member.user_id, member.former_user_id) as user_id,
  coalesce(entry.guest_name, member.name) as name
from competition_entries as entry
left join club_members as entered_member on entered_member.id = entry.member_id
left join club_members as member on member.id = coalesce(entered_member.merged_into_id, entered_member.id);
create index on club_members (merged_into_id) where merged_into_id is not null;

-- Rows are never updated: a ruling overrides an arrow without rewriting it.
create table competition_ends (
  entry_id uuid not null references competition_entries on delete cascade,
  end_index integer not null,
  stage_index integer not null,
  arrows jsonb not null,
  primary key (entry_id, end_index)
);

-- Open disputes only; a ruling deletes its arrow's row.
create table competition_disputes (
  serial bigint generated always as identity,
  competition_id uuid not null references competitions on delete cascade,
  entry_id uuid not null references competition_entries on delete cascade,
  end_index integer not null,
  arrow_index integer not null,
  face_code text not null,
  score jsonb not null,
  created_at timestamptz not null,
  primary key (entry_id, end_index, arrow_index)
);
create index on competition_disputes (competition_id, serial);

-- An append-only log.
create table competition_rulings (
  id uuid not null,
  serial bigint generated always as identity,
  competition_id uuid not null references competitions on delete cascade,
  entry_id uuid not null references competition_entries on delete cascade,
  -- Null for an arrow of the round itself.
  match_number integer,
  end_index integer not null,
  arrow_index integer not null,
  face_code text not null,
  old_score jsonb not null,
  new_score jsonb not null,
  reason text not null,
  referee_member_id uuid not null references club_members on delete cascade,
  created_at timestamptz not null,
  primary key (entry_id, id)
);
create index on competition_rulings (competition_id, serial);
create index on competition_rulings (referee_member_id);

create table competition_brackets (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions on delete cascade,
  bow_type text not null,
  gender text not null,
  age_group text not null,
  seed_entry_ids uuid[] not null,
  unique (competition_id, bow_type, gender, age_group)
);

create table competition_matches (
  bracket_id uuid not null references competition_brackets on delete cascade,
  match_number integer not null,
  ends jsonb not null,
  calls jsonb not null,
  primary key (bracket_id, match_number)
);

create table club_assignments (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  coach_member_id uuid not null references club_members on delete cascade,
  member_id uuid references club_members on delete cascade,
  team_id uuid references club_teams on delete cascade,
  kind text not null check (kind in ('arrowCount', 'roundScore')),
  target integer not null,
  round_code text,
  -- round_code and the other rounds of its event, such as the same round on a smaller face.
  counted_round_codes text[] not null,
  note text not null,
  starts_at timestamptz not null,
  -- The date of starts_at in the club's time zone.
  start_date date not null,
  due_at timestamptz not null,
  check ((member_id is null) <> (team_id is null))
);
create index on club_assignments (club_id, due_at, id);
create index on club_assignments (team_id, due_at);
create index on club_assignments (member_id);
create index on club_assignments (coach_member_id);

create table club_assignees (
  assignment_id uuid not null references club_assignments on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  primary key (assignment_id, member_id)
);
create index on club_assignees (member_id);

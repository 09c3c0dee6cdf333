-- Dates and times are the club's local ones, so a clock change moves no event.
create table club_events (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  team_id uuid references club_teams on delete cascade,
  title text not null,
  location text not null,
  start_time text not null,
  first_date date not null,
  last_date date check (last_date >= first_date),
  canceled_dates text[] not null default '{}'
);
create index on club_events (club_id, last_date);
create index on club_events (team_id);

-- An unmarked member has no row.
create table club_attendance (
  event_id uuid not null references club_events on delete cascade,
  date date not null,
  member_id uuid not null references club_members on delete cascade,
  is_present boolean not null,
  primary key (event_id, date, member_id)
);
create index on club_attendance (member_id, date);

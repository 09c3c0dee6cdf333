-- Amounts are in minor units of the club's currency.
create table club_dues (
  club_id uuid not null references clubs on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  period text not null,
  amount bigint not null,
  paid_amount bigint not null default 0,
  change_ids uuid[] not null default '{}',
  primary key (member_id, period),
  check (paid_amount between 0 and amount)
);
create index on club_dues (club_id, period);
create index on club_dues (member_id, period) where paid_amount < amount;

-- The sums of club_dues, rewritten in the transaction of each change.
create table club_due_periods (
  club_id uuid not null references clubs on delete cascade,
  period text not null,
  amount bigint not null,
  paid_amount bigint not null,
  primary key (club_id, period)
);

create table club_due_changes (
  id bigint generated always as identity primary key,
  club_id uuid not null references clubs on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  actor_member_id uuid not null references club_members on delete cascade,
  period text not null,
  kind text not null,
  amount bigint not null,
  created_at timestamptz not null
);
create index on club_due_changes (club_id, id);
create index on club_due_changes (member_id, id);
create index on club_due_changes (actor_member_id);

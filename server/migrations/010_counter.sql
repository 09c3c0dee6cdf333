-- Only the ids are kept: they make a repeated tap change nothing.
create table counter_taps (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);

create sequence counter_change_numbers;

create table counter_days (
  user_id uuid not null references users on delete cascade,
  date date not null,
  arrow_count bigint not null,
  change_number bigint not null default nextval('counter_change_numbers'),
  primary key (user_id, date)
);
create index on counter_days (user_id, change_number);

-- An archer's best on a round: one row for each bow, and one with bow_filter 'all' for the best of those.
create table ranking_entries (
  user_id uuid not null references users on delete cascade,
  round_code text not null,
  bow_filter text not null,
  bow_type text not null,
  best_score integer not null,
  shot_date date not null,
  is_listed boolean not null,
  primary key (user_id, round_code, bow_filter)
);
create index on ranking_entries (round_code, bow_filter, best_score, user_id) where is_listed;
create index on sessions (user_id, round_code, bow_type, total desc, shot_date) where is_rankable;

-- The sum of a score's rows is the number of listed entries with that score, so finding a rank reads no entries.
-- Writers only append, so they never wait for each other; a job merges the rows.
create table ranking_counts (
  round_code text not null,
  bow_filter text not null,
  best_score integer not null,
  archer_count integer not null
);
create index on ranking_counts (round_code, bow_filter, best_score) include (archer_count);

-- A trigger, so that the cascade of an account deletion is counted too.
create function count_ranking_entry() returns trigger language plpgsql as $$
begin
  if old.is_listed then
    insert into ranking_counts values (old.round_code, old.bow_filter, old.best_score, -1);
  end if;
  if new.is_listed then
    insert into ranking_counts values (new.round_code, new.bow_filter, new.best_score, 1);
  end if;
  return null;
end $$;

create trigger count_ranking_entry after insert or update or delete on ranking_entries
  for each row execute function count_ranking_entry();

create function is_listed_in_rankings(account users) returns boolean language sql immutable as $$
  select account.is_profile_complete and not account.is_private and account.suspended_at is null
$$;

create function update_ranking_listing() returns trigger language plpgsql as $$
begin
  update ranking_entries set is_listed = is_listed_in_rankings(new) where user_id = new.id;
  return null;
end $$;

create trigger update_ranking_listing after update on users
  for each row when (is_listed_in_rankings(old) <> is_listed_in_rankings(new))
  execute function update_ranking_listing();

-- serial_number orders each table, so that process clocks do not affect paging.
create table posts (
  id uuid primary key,
  serial_number bigint generated always as identity unique,
  user_id uuid not null references users on delete cascade,
  caption text not null,
  media_id uuid references media on delete cascade,
  session_id uuid references sessions on delete cascade,
  reaction_count integer not null default 0,
  comment_count integer not null default 0,
  created_at timestamptz not null,
  check (num_nonnulls(media_id, session_id) = 1)
);
create index on posts (user_id, serial_number);
create index on posts (media_id) where media_id is not null;
create index on posts (session_id) where session_id is not null;

create table stories (
  id uuid primary key,
  serial_number bigint generated always as identity unique,
  user_id uuid not null references users on delete cascade,
  media_id uuid references media on delete cascade,
  session_id uuid references sessions on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (num_nonnulls(media_id, session_id) = 1)
);
create index on stories (user_id, expires_at);
create index on stories (media_id) where media_id is not null;
create index on stories (session_id) where session_id is not null;

create table comments (
  id uuid primary key,
  serial_number bigint generated always as identity,
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  text text not null,
  created_at timestamptz not null
);
create index on comments (post_id, serial_number);
create index on comments (user_id, post_id);

create table reactions (
  target_id uuid generated always as (coalesce(post_id, story_id)) stored,
  user_id uuid not null references users on delete cascade,
  serial_number bigint generated always as identity,
  post_id uuid references posts on delete cascade,
  story_id uuid references stories on delete cascade,
  emoji text not null,
  created_at timestamptz not null,
  primary key (user_id, target_id),
  check (num_nonnulls(post_id, story_id) = 1)
);
create index on reactions (post_id, serial_number) where post_id is not null;
create index on reactions (story_id, serial_number) where story_id is not null;

-- A post's counts cover the rows of users who are not suspended. Triggers maintain
-- them, because an account deletion removes rows by cascade.
create function get_count_change(operation text, author_id uuid) returns integer language sql as $$
  select case
    when exists (select from users where id = author_id and suspended_at is not null) then 0
    when operation = 'INSERT' then 1
    else -1
  end
$$;

create function update_reaction_count() returns trigger language plpgsql as $$
begin
  update posts set reaction_count = reaction_count + get_count_change(tg_op, coalesce(new.user_id, old.user_id))
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;

create trigger update_reaction_count after insert or delete on reactions
for each row execute function update_reaction_count();

create function update_comment_count() returns trigger language plpgsql as $$
begin
  update posts set comment_count = comment_count + get_count_change(tg_op, coalesce(new.user_id, old.user_id))
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;

create trigger update_comment_count after insert or delete on comments
for each row execute function update_comment_count();

create function apply_suspension_to_counts() returns trigger language plpgsql as $$
declare
  direction integer := case when new.suspended_at is null then 1 else -1 end;
begin
  update posts set reaction_count = reaction_count + direction
  where id in (select post_id from reactions where user_id = new.id);
  update posts set comment_count = comment_count + direction * row_count
  from (select post_id, count(*) as row_count from comments where user_id = new.id group by post_id) as counts
  where id = post_id;
  return null;
end $$;

create trigger apply_suspension_to_counts after update of suspended_at on users
for each row when ((old.suspended_at is null) <> (new.suspended_at is null))
execute function apply_suspension_to_counts();

-- A row that is not approved is a request to follow a private account.
create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  is_approved boolean not null,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (followee_id, is_approved, created_at, follower_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

-- Counts the followers who are not suspended. Triggers maintain it, because an account
-- deletion removes follows by cascade.
create table follower_counts (
  user_id uuid primary key references users on delete cascade,
  follower_count integer not null
);

create function update_follower_count() returns trigger language plpgsql as $$
begin
  if exists (
    select from users where id = coalesce(new.follower_id, old.follower_id) and suspended_at is not null
  ) then
    return null;
  end if;
  if old.is_approved then
    update follower_counts set follower_count = follower_count - 1 where user_id = old.followee_id;
  end if;
  if new.is_approved then
    insert into follower_counts values (new.followee_id, 1)
    on conflict (user_id) do update set follower_count = follower_counts.follower_count + 1;
  end if;
  return null;
end $$;

create trigger update_follower_count after insert or update or delete on follows
for each row execute function update_follower_count();

create function apply_suspension_to_follower_counts() returns trigger language plpgsql as $$
begin
  insert into follower_counts
  select followee_id, case when new.suspended_at is null then 1 else -1 end
  from follows where follower_id = new.id and is_approved
  on conflict (user_id) do update set follower_count = follower_counts.follower_count + excluded.follower_count;
  return null;
end $$;

create trigger apply_suspension_to_follower_counts after update of suspended_at on users
for each row when ((old.suspended_at is null) <> (new.suspended_at is null))
execute function apply_suspension_to_follower_counts();

-- The file is <media directory>/<user_id>/<id>.
create table media (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('photo', 'video')),
  width integer not null,
  height integer not null,
  video_sec integer,
  -- Set once a post, story or profile uses the file; it can be used only once.
  is_attached boolean not null default false,
  created_at timestamptz not null
);
create index on media (user_id, created_at);
create index on media (created_at) where not is_attached;

create table profile_photos (
  user_id uuid primary key references users on delete cascade,
  media_id uuid not null unique references media on delete cascade
);

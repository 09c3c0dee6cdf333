create table coach_replies (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  kind text not null,
  content jsonb not null,
  created_at timestamptz not null,
  unique (session_id, kind)
);

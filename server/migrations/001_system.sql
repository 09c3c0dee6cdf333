create table server_secrets (
  name text primary key,
  value text not null
);

-- Required by @socket.io/postgres-adapter for payloads that exceed NOTIFY's limit.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);

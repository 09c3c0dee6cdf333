create table purchases (
  store text not null check (store in ('appStore', 'play')),
  purchase_id text not null,
  -- Null after an account deletion; the buyer can then restore the purchase to a new account.
  user_id uuid references users on delete set null,
  -- Null while the purchase grants nothing: pending, on hold or refunded.
  expires_at timestamptz,
  purchased_at timestamptz not null,
  reported_at timestamptz not null,
  replaced_purchase_id text,
  primary key (store, purchase_id)
);
create index on purchases (user_id);
create index on purchases (replaced_purchase_id) where replaced_purchase_id is not null;

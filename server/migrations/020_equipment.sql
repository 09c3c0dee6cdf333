-- Ids are scoped to their owner, so that a backup restores into another account unchanged.
create table bow_setups (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  name text not null,
  bow_type text not null,
  shaft_mm double precision,
  eye_to_sight_cm double precision,
  primary key (user_id, id)
);

create table sight_marks (
  user_id uuid not null,
  setup_id uuid not null,
  distance double precision not null,
  unit text not null,
  reading double precision not null,
  primary key (user_id, setup_id, distance, unit),
  foreign key (user_id, setup_id) references bow_setups on delete cascade
);

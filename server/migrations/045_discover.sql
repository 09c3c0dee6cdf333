create extension if not exists cube with schema public;

-- A point on the unit sphere, where neither the date line nor a pole is a special case.
-- pg_restore clears search_path, so the body names the schema.
create function to_unit_vector(latitude double precision, longitude double precision)
returns public.cube language sql immutable as $$
  select public.cube(array[cosd(latitude) * cosd(longitude), cosd(latitude) * sind(longitude), sind(latitude)])
$$;

-- The rarer roles have their own indexes, so that a filter does not scan past athletes.
create index on users using gist (to_unit_vector(latitude, longitude)) where latitude is not null;
create index on users using gist (to_unit_vector(latitude, longitude)) where latitude is not null and role = 'coach';
create index on users using gist (to_unit_vector(latitude, longitude)) where latitude is not null and role = 'referee';
create index on users using gist (to_unit_vector(latitude, longitude)) where latitude is not null and role = 'club';

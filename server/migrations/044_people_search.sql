-- Lowercase, without accents, and with one space between words.
create function normalize_name(name text) returns text language sql immutable as $$
  select btrim(regexp_replace(
    translate(lower(normalize(regexp_replace(normalize(name, nfkd), '[\u0300-\u036f''’]', '', 'g'), nfc)), 'ıłøđ', 'ilod'),
    '[\s.,-]+', ' ', 'g'
  ))
$$;

-- Each suffix of a name that starts at a word, or at a Chinese, Japanese or Korean character.
-- A search is then one index range, however many names match.
create table name_suffixes (
  suffix text collate "C" not null,
  user_id uuid not null references users on delete cascade,
  primary key (suffix, user_id)
);
create index on name_suffixes (user_id);

create function update_name_suffixes() returns trigger language plpgsql as $$
declare
  name text := normalize_name(new.display_name);
begin
  delete from name_suffixes where user_id = new.id;
  insert into name_suffixes
  select distinct substr(name, start, 120), new.id
  from generate_series(1, length(name)) as start
  where substr(' ' || name, start, 1) = ' ' or substr(name, start, 1) ~ '[\u3040-\ud7a3]';
  return null;
end $$;

create trigger update_name_suffixes after insert or update of display_name on users
for each row execute function update_name_suffixes();

-- Runs the trigger for accounts that exist already.
update users set display_name = display_name;

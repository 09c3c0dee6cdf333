import { Client } from 'pg';

/** A sequence ignores rollbacks, so the countdown survives the transaction that it ends. */
const COUNTDOWN_SQL = `
  create sequence write_countdown increment -1 maxvalue 1000 start -1;
  create function count_down_write() returns trigger language plpgsql as $$
  begin
    if nextval('write_countdown') = 0 then
      perform pg_terminate_backend(pg_backend_pid()), pg_sleep(10);
    end if;
    return null;
  end $$
`;

const PRIVATE_COLUMNS = [
  'sessions.id',
  'coach_replies.id',
  'bow_setups.name',
  'media.id',
  'posts.id',
  'posts.caption',
  'stories.id',
  'comments.text',
  'clubs.invitation_code',
  'club_members.id',
  'club_members.email',
  'club_teams.id',
  'club_events.id',
  'club_assignments.id',
  'competitions.id',
  'competition_entries.id',
];

/** Inspects and disrupts a server's database through a connection that the server does not share. */
export async function openDatabaseProbe(connectionString: string) {
  const client = new Client({ connectionString });
  await client.connect();

  async function selectValues(
    queries: string[],
    values: string[] = [],
  ): Promise<string[]> {
    const { rows } = await client.query({
      text: queries.join(' union all '),
      values,
      rowMode: 'array',
    });
    return rows.flat().filter(Boolean).sort();
  }

  const tables = await selectValues([
    `select tablename from pg_tables where schemaname = 'public'`,
  ]);
  await client.query(COUNTDOWN_SQL);
  for (const table of tables) {
    await client.query(
      `create trigger count_down_write after insert or update or delete on ${table} execute function count_down_write()`,
    );
  }

  return {
    /** One line for each table, which changes with any committed write, except to rows that contain `ignoredId`. */
    readTableVersions: (ignoredId?: string) =>
      selectValues(
        tables.map(
          table => `
            select concat_ws(' ', '${table}', count(*), sum(xmin::text::bigint)) from ${table}
            ${ignoredId ? `where strpos(${table}::text, $1) = 0` : ''}
          `,
        ),
        ignoredId ? [ignoredId] : [],
      ),
    /** Ids and texts that only their owners, followers or clubs may see. */
    listPrivateValues: () =>
      selectValues(
        PRIVATE_COLUMNS.map(
          column => `select ${column}::text from ${column.split('.')[0]}`,
        ),
      ),
    /** Terminates the connection that runs the `writeCount`th write statement from now; 0 terminates none. */
    scheduleConnectionDrop: (writeCount: number) =>
      client.query(`select setval('write_countdown', $1)`, [writeCount]),
    close: () => client.end(),
  };
}

export type DatabaseProbe = Awaited<ReturnType<typeof openDatabaseProbe>>;

import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { createWriteMetadata } from '../../../dev/server/syncDevice';
import { deleteUser } from '../../../server/users/deleteUser';
import type { Session } from '../../../src/archery/session';
import {
  disputeArrow,
  listRulings,
  resolveArrow,
  submitEnd,
} from '../../../src/contract/competitionCards';
import { setEntryStatus } from '../../../src/contract/competitionEntries';
import {
  closeCompetition,
  deleteCompetition,
  setReferees,
} from '../../../src/contract/competitions';
import { getOwnRank } from '../../../src/contract/rankings';
import {
  deleteSession,
  getSession,
  listSessionChanges,
  putSession,
} from '../../../src/contract/sessions';
import { buildEnd, buildRuling, submitEnds } from '../../competitionFactory';
import { buildFinishedSession } from '../../sessionFactory';
import { setUpCompetitionClub } from './fixture';

const { server, club } = setUpCompetitionClub();
/** Thirty arrows. */
const ROUND_CODE = 'bray_i';

/** A new archer has scored 300, and the referee has changed one 10 to a 9. */
async function createRuledCard(name = 'Cai Jones') {
  const competition = await club.createLiveCompetition({
    roundCode: ROUND_CODE,
  });
  const archer = await club.addPerson(name);
  const entry = await competition.addMember(archer.memberId);
  await submitEnds(archer, entry, Array(10).fill('10 10 10'));
  await club.referee.call(resolveArrow, {
    params: entry,
    body: buildRuling('10', '9'),
  });

  /** Closes the competition, and resolves to the archer's sessions. */
  async function publishCards() {
    await competition.close();
    await server.runQueuedJobs();
    return (await archer.call(listSessionChanges, { query: {} })).changes;
  }
  async function getRankedScore() {
    return (
      await archer.call(getOwnRank, {
        params: { roundCode: ROUND_CODE },
        query: {},
      })
    ).entry?.bestScore;
  }
  return { ...competition, archer, entry, publishCards, getRankedScore };
}

test('closing is refused until its warnings are confirmed', async () => {
  const { params, anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['10 9 8']);
  await club.ben.call(disputeArrow, {
    params: anaEntry,
    body: { endIndex: 0, arrowIndex: 0 },
  });

  const { error } = await club.organizer.send(closeCompetition, {
    params,
    body: { unfinishedCardCount: 2, disputeCount: 0 },
  });

  expect(error).toMatchObject({
    key: 'competition.errors.warningsChanged',
    values: { unfinishedCardCount: 2, disputeCount: 1 },
  });
});

test('a closed competition refuses every change to its results', async () => {
  const {
    anaEntry: params,
    close,
    getBoard,
  } = await club.createLiveCompetition();
  await submitEnds(club.ana, params, ['10 9 8']);
  await close();
  const closedBoard = await getBoard();

  const responses = await Promise.all([
    club.ana.send(submitEnd, { params, body: buildEnd('9 9 9', 1) }),
    club.ana.send(disputeArrow, {
      params,
      body: { endIndex: 0, arrowIndex: 0 },
    }),
    club.referee.send(resolveArrow, { params, body: buildRuling('10', '9') }),
    club.organizer.send(setEntryStatus, {
      params,
      body: { status: 'disqualified' },
    }),
    club.organizer.send(deleteCompetition, { params }),
  ]);

  expect(responses.map(response => response.status)).toEqual(
    Array(5).fill(409),
  );
  expect(await getBoard()).toEqual(closedBoard);
});

test('an end whose response was lost is acknowledged after the close', async () => {
  const { anaEntry, close } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['10 9 8']);
  await close();

  expect(
    (
      await club.ana.send(submitEnd, {
        params: anaEntry,
        body: buildEnd('10 9 8'),
      })
    ).status,
  ).toBe(200);
});

describe("the card in the archer's history", () => {
  test('has the ruled total, and is ranked with it', async () => {
    const { archer, publishCards, getRankedScore } = await createRuledCard();

    const [{ id }] = await publishCards();

    expect(await archer.call(getSession, { params: { id } })).toMatchObject({
      origin: 'competition',
      total: 299,
      shotDate: '2027-01-15',
    });
    expect(await getRankedScore()).toBe(299);
  });

  test.each<Session['origin']>(['competition', 'scored'])(
    'takes the notes but not the arrows of a later write with origin %s',
    async origin => {
      const { archer, publishCards, getRankedScore } = await createRuledCard();
      const [{ id, updatedAt }] = await publishCards();
      const session = buildFinishedSession(ROUND_CODE, '10', {
        id,
        origin,
        notes: 'It was a 10',
      });

      await archer.call(putSession, {
        params: { id },
        body: { ...createWriteMetadata({ baseUpdatedAt: updatedAt }), session },
      });

      expect(await archer.call(getSession, { params: { id } })).toMatchObject({
        total: 299,
        notes: 'It was a 10',
      });
      expect(await getRankedScore()).toBe(299);
    },
  );

  test('can be deleted without touching the results or the log', async () => {
    const { archer, entry, params, publishCards, getEntry } =
      await createRuledCard();
    const [{ id, updatedAt }] = await publishCards();

    await archer.call(deleteSession, {
      params: { id },
      body: createWriteMetadata({ baseUpdatedAt: updatedAt }),
    });

    expect((await getEntry(entry)).result.total).toBe(299);
    expect(
      (await archer.call(listRulings, { params, query: {} })).items,
    ).toHaveLength(1);
  });

  test('has the ruling when a conflict choice restores it after a deletion', async () => {
    const { archer, publishCards, getRankedScore } = await createRuledCard();
    const [{ id, updatedAt }] = await publishCards();
    const deletion = await archer.call(deleteSession, {
      params: { id },
      body: createWriteMetadata({ baseUpdatedAt: updatedAt }),
    });
    const session = buildFinishedSession(ROUND_CODE, '10', {
      id,
      origin: 'competition',
    });

    await archer.call(putSession, {
      params: { id },
      body: {
        ...createWriteMetadata({ baseUpdatedAt: deletion.updatedAt }),
        session,
      },
    });

    expect(await getRankedScore()).toBe(299);
  });

  test('stays ranked when its notes change after the competition is deleted', async () => {
    const { archer, params, publishCards, getRankedScore } =
      await createRuledCard();
    const [{ id, session, updatedAt }] = await publishCards();
    await server.db
      .deleteFrom('competitions')
      .where('id', '=', params.competitionId)
      .execute();

    await archer.call(putSession, {
      params: { id },
      body: {
        ...createWriteMetadata({ baseUpdatedAt: updatedAt }),
        session: { ...session!, notes: 'Windy' },
      },
    });

    expect(await getRankedScore()).toBe(299);
  });

  test('does not exist for a disqualified archer', async () => {
    const { entry, publishCards } = await createRuledCard();
    await club.referee.call(setEntryStatus, {
      params: entry,
      body: { status: 'disqualified' },
    });

    expect(await publishCards()).toEqual([]);
  });
});

test('a session that only claims origin competition is stored as an unranked import', async () => {
  const { archer, getRankedScore } = await createRuledCard();
  const id = randomUUID();

  await archer.saveSession(
    buildFinishedSession(ROUND_CODE, '10', { id, origin: 'competition' }),
  );

  expect(await archer.call(getSession, { params: { id } })).toMatchObject({
    origin: 'import',
  });
  expect(await getRankedScore()).toBeUndefined();
});

describe('after an archer who also refereed deletes their account', () => {
  const NAME = 'Zebedee Quill';
  let card: Awaited<ReturnType<typeof createRuledCard>>;

  beforeAll(async () => {
    card = await createRuledCard(NAME);
    const { archer, params, anaEntry } = card;
    await club.organizer.call(setReferees, {
      params,
      body: { memberIds: [archer.memberId] },
    });
    await submitEnds(archer, anaEntry, ['10 9 8']);
    await archer.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '9'),
    });
    await card.publishCards();
    await deleteUser(server.context, archer.userId);
  });

  test('the result stays, without a name', async () => {
    expect(await card.getEntry(card.entry)).toMatchObject({
      name: null,
      userId: null,
      result: { total: 299 },
    });
  });

  test('the log stays, without a name', async () => {
    const { items } = await club.viewer.call(listRulings, {
      params: card.params,
      query: {},
    });

    expect(items).toMatchObject([
      { name: 'Ana Silva', refereeName: null },
      { name: null, refereeName: 'Emre Kaya' },
    ]);
  });

  test('no table holds their id or name', async () => {
    const { rows } = await sql<{
      dump: string;
    }>`select schema_to_xml('public', false, false, '')::text as dump`.execute(
      server.db,
    );

    expect(rows[0]!.dump).toContain('Ana Silva');
    expect(
      rows[0]!.dump.match(
        new RegExp(`${NAME}|${card.archer.userId}`, 'i'),
      )?.[0],
    ).toBeUndefined();
  });
});

import type { EntryParams } from '../../../dev/server/competitionSetup';
import {
  disputeArrow,
  getTargetCards,
  listDisputes,
  listRulings,
  resolveArrow,
} from '../../../src/contract/competitionCards';
import { setReferees } from '../../../src/contract/competitions';
import { buildRuling, buildScore, submitEnds } from '../../competitionFactory';
import { START_TIME } from '../harness';
import { setUpCompetitionClub } from './fixture';

const { server, club } = setUpCompetitionClub();
const FIRST_ARROW = { endIndex: 0, arrowIndex: 0 };

/** Ana has scored 10, 10, 9. */
async function createScoredCompetition() {
  const competition = await club.createLiveCompetition();
  await submitEnds(club.ana, competition.anaEntry, ['10 10 9']);
  return competition;
}

async function getFirstArrow(params: EntryParams) {
  const { cards } = await club.viewer.call(getTargetCards, { params });
  return cards.find(card => card.id === params.entryId)!.ends[0]!.arrows[0];
}

describe('a dispute', () => {
  test('by an archer on the target joins the queue once', async () => {
    const { params, anaEntry } = await createScoredCompetition();

    await club.ben.call(disputeArrow, { params: anaEntry, body: FIRST_ARROW });
    await club.ana.call(disputeArrow, { params: anaEntry, body: FIRST_ARROW });

    const { items } = await club.referee.call(listDisputes, {
      params,
      query: {},
    });
    expect(items).toMatchObject([
      { ...FIRST_ARROW, name: 'Ana Silva', score: buildScore('10') },
    ]);
  });

  test('by a viewer is refused', async () => {
    const { anaEntry } = await createScoredCompetition();

    expect(
      (
        await club.viewer.send(disputeArrow, {
          params: anaEntry,
          body: FIRST_ARROW,
        })
      ).status,
    ).toBe(403);
  });

  test('is ended by an approval, and cannot be reopened', async () => {
    const { params, anaEntry } = await createScoredCompetition();
    await club.ben.call(disputeArrow, { params: anaEntry, body: FIRST_ARROW });

    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '10'),
    });
    await club.ben.call(disputeArrow, { params: anaEntry, body: FIRST_ARROW });

    expect(
      (await club.referee.call(listDisputes, { params, query: {} })).items,
    ).toEqual([]);
    expect(await getFirstArrow(anaEntry)).toMatchObject({
      value: 10,
      refereeStatus: 'approved',
    });
  });
});

describe('a ruling', () => {
  test('changes the card, the total and the counts', async () => {
    const { anaEntry, getEntry } = await createScoredCompetition();

    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '9'),
    });

    expect(await getFirstArrow(anaEntry)).toMatchObject({
      value: 9,
      refereeStatus: 'changed',
    });
    expect((await getEntry(anaEntry)).result).toMatchObject({
      total: 28,
      tenCount: 1,
      nineCount: 2,
    });
  });

  test('is logged once, with both values, the referee, the time and the reason', async () => {
    const { params, anaEntry } = await createScoredCompetition();
    const body = buildRuling('10', '9');

    await club.referee.call(resolveArrow, { params: anaEntry, body });
    await club.referee.call(resolveArrow, { params: anaEntry, body });

    const { items } = await club.viewer.call(listRulings, {
      params,
      query: {},
    });
    expect(items).toMatchObject([
      {
        ...body,
        name: 'Ana Silva',
        refereeName: 'Emre Kaya',
        createdAt: START_TIME,
      },
    ]);
  });

  test('stands when the archer sends the end again and scores on', async () => {
    const { anaEntry, getEntry } = await createScoredCompetition();
    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '9'),
    });

    await submitEnds(club.ana, anaEntry, ['10 10 9', '8 8 8']);

    expect((await getEntry(anaEntry)).result.total).toBe(28 + 24);
  });

  test('can be corrected, and the log keeps both', async () => {
    const { params, anaEntry } = await createScoredCompetition();

    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '8'),
    });
    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('8', '9'),
    });

    const { items } = await club.viewer.call(listRulings, {
      params,
      query: {},
    });
    expect(items.map(ruling => ruling.newScore.value)).toEqual([9, 8]);
    expect(await getFirstArrow(anaEntry)).toMatchObject({ value: 9 });
  });

  test('on a score that another ruling has changed is refused', async () => {
    const { anaEntry } = await createScoredCompetition();
    await club.referee.call(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '9'),
    });

    const { error } = await club.referee.send(resolveArrow, {
      params: anaEntry,
      body: buildRuling('10', '10'),
    });

    expect(error?.key).toBe('competition.errors.scoreChanged');
  });

  test('with a score that the face lacks is refused', async () => {
    const { anaEntry } = await createScoredCompetition();
    const body = {
      ...buildRuling('10', '9'),
      newScore: { value: 11, isX: false },
    };

    expect(
      (await club.referee.send(resolveArrow, { params: anaEntry, body })).error
        ?.field,
    ).toBe('body.newScore');
  });
});

describe.each(['HTTP', 'the socket'])('over %s', transport => {
  /** Changes the first arrow from 10 to 9, and resolves to the error key, if any. */
  async function sendRuling(account: typeof club.referee, params: EntryParams) {
    const body = buildRuling('10', '9');
    if (transport === 'HTTP') {
      return (await account.send(resolveArrow, { params, body })).error?.key;
    }
    const socket = await server.connectSocket(account.token);
    return (await socket.emitWithAck('arrow:resolve', { ...params, ...body }))
      .error?.key;
  }

  test('the appointed referee rules', async () => {
    const { anaEntry } = await createScoredCompetition();

    expect(await sendRuling(club.referee, anaEntry)).toBeUndefined();
    expect(await getFirstArrow(anaEntry)).toMatchObject({ value: 9 });
  });

  test('a referee by profile and club role, who is appointed only elsewhere, is refused', async () => {
    const { anaEntry } = await createScoredCompetition();
    const otherReferee = await club.addPerson('Other Referee', 'referee');
    const { params } = await club.createDraft();
    await club.organizer.call(setReferees, {
      params,
      body: { memberIds: [otherReferee.memberId] },
    });

    expect(await sendRuling(otherReferee, anaEntry)).toBe(
      'competition.errors.notReferee',
    );
    expect(await getFirstArrow(anaEntry)).toMatchObject({ value: 10 });
  });

  test('a referee whose appointment was withdrawn is refused', async () => {
    const { params, anaEntry } = await createScoredCompetition();
    await club.organizer.call(setReferees, { params, body: { memberIds: [] } });

    expect(await sendRuling(club.referee, anaEntry)).toBe(
      'competition.errors.notReferee',
    );
  });

  test('the organizer is refused', async () => {
    const { anaEntry } = await createScoredCompetition();

    expect(await sendRuling(club.organizer, anaEntry)).toBe(
      'competition.errors.notReferee',
    );
  });

  test('a referee is refused on their own card', async () => {
    const ownEntry = await (
      await club.createLiveCompetition()
    ).addMember(club.referee.memberId);
    await submitEnds(club.referee, ownEntry, ['10 10 9']);

    expect(await sendRuling(club.referee, ownEntry)).toBe(
      'competition.errors.ownCard',
    );
  });
});

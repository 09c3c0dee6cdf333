import type { ApiClient } from '../../../dev/server/apiClient';
import {
  RECURVE_OPEN,
  type EntryParams,
} from '../../../dev/server/competitionSetup';
import {
  callNearestArrow,
  createBracket,
  deleteBracket,
  getBracket,
  listBrackets,
  resolveMatchArrow,
  submitMatchEnd,
} from '../../../src/contract/competitionBrackets';
import { listRulings } from '../../../src/contract/competitionCards';
import { setReferees } from '../../../src/contract/competitions';
import { buildRuling, buildScores, submitEnds } from '../../competitionFactory';
import { setUpCompetitionClub } from './fixture';

const { club } = setUpCompetitionClub();
const FINAL = 1;
const SEMIFINAL = 3;
const BRACKET_OF_FOUR = { ...RECURVE_OPEN, cutSize: 4, shootOffWinnerIds: [] };
const LEVEL_ENDS = [...Array(5).fill('9 9 9'), '10'];

/** A guest is the top seed and has a bye. Ben (side 0) meets Ana (side 1) in the semi-final. */
async function createSeededBracket() {
  const competition = await club.createLiveCompetition();
  const guestEntry = await competition.addGuest('Gil Guest');
  await submitEnds(club.referee, guestEntry, ['10 10 10']);
  await submitEnds(club.ana, competition.anaEntry, ['9 9 9']);
  await submitEnds(club.ben, competition.benEntry, ['8 8 8']);
  await competition.close();
  await club.organizer.call(createBracket, {
    params: competition.params,
    body: BRACKET_OF_FOUR,
  });
  const { brackets } = await club.viewer.call(listBrackets, {
    params: competition.params,
  });
  const params = { ...competition.params, bracketId: brackets[0]!.id };

  /** Resolves to the status of each end. */
  async function sendMatchEnds(
    scorer: ApiClient,
    { entryId }: EntryParams,
    ends: string[],
    matchNumber = SEMIFINAL,
  ) {
    const statuses = [];
    for (const [endIndex, labels] of ends.entries()) {
      const body = {
        matchNumber,
        entryId,
        endIndex,
        scores: buildScores(labels),
      };
      statuses.push(
        (await scorer.send(submitMatchEnd, { params, body })).status,
      );
    }
    return statuses;
  }
  return { ...competition, params, guestEntry, sendMatchEnds };
}

/** The semi-final awaits a nearest-the-center call. */
async function createLevelShootOff() {
  const bracket = await createSeededBracket();
  await bracket.sendMatchEnds(
    club.ana,
    bracket.anaEntry,
    LEVEL_ENDS.slice(0, 5),
  );
  await bracket.sendMatchEnds(club.ben, bracket.benEntry, LEVEL_ENDS);
  await bracket.sendMatchEnds(club.ana, bracket.anaEntry, LEVEL_ENDS);
  const callForAna = {
    params: bracket.params,
    body: { matchNumber: SEMIFINAL, endIndex: 5, nearestSide: 1 as const },
  };
  return { ...bracket, callForAna };
}

test('a bracket is seeded from the results', async () => {
  const { params, guestEntry, anaEntry, benEntry } =
    await createSeededBracket();

  const { seedEntryIds } = await club.viewer.call(getBracket, { params });

  expect(seedEntryIds).toEqual([
    guestEntry.entryId,
    anaEntry.entryId,
    benEntry.entryId,
  ]);
});

test('a bracket needs final results', async () => {
  const { params } = await club.createLiveCompetition();

  expect(
    (
      await club.organizer.send(createBracket, {
        params,
        body: BRACKET_OF_FOUR,
      })
    ).error?.key,
  ).toBe('competition.errors.status.live');
});

test("an archer cannot score the opponent's arrows", async () => {
  const { benEntry, sendMatchEnds } = await createSeededBracket();

  expect(await sendMatchEnds(club.ana, benEntry, ['M M M'])).toEqual([403]);
});

test('a match takes no end after it is decided', async () => {
  const { anaEntry, benEntry, sendMatchEnds } = await createSeededBracket();
  await sendMatchEnds(club.referee, anaEntry, Array(3).fill('10 10 10'));

  expect(
    await sendMatchEnds(club.ben, benEntry, Array(4).fill('9 9 9')),
  ).toEqual([200, 200, 200, 409]);
});

test('a bracket with arrows cannot be deleted', async () => {
  const { params, anaEntry, sendMatchEnds } = await createSeededBracket();
  await sendMatchEnds(club.ana, anaEntry, ['9 9 9']);

  expect(
    (await club.organizer.send(deleteBracket, { params })).error?.key,
  ).toBe('competition.errors.bracketStarted');
});

test("the referee's call sends only its winner to the final", async () => {
  const { anaEntry, benEntry, callForAna, sendMatchEnds } =
    await createLevelShootOff();

  await club.referee.call(callNearestArrow, callForAna);

  expect(await sendMatchEnds(club.ana, anaEntry, ['9 9 9'], FINAL)).toEqual([
    200,
  ]);
  expect(await sendMatchEnds(club.ben, benEntry, ['9 9 9'], FINAL)).toEqual([
    404,
  ]);
});

test('a referee cannot call their own shoot-off', async () => {
  const { params, callForAna } = await createLevelShootOff();
  await club.organizer.call(setReferees, {
    params,
    body: { memberIds: [club.ana.memberId] },
  });

  expect((await club.ana.send(callNearestArrow, callForAna)).error?.key).toBe(
    'competition.errors.ownCard',
  );
});

describe("a ruling that makes Ana's shoot-off arrow a 9", () => {
  function buildMatchRuling({ entryId }: EntryParams) {
    return {
      ...buildRuling('10', '9', { endIndex: 5 }),
      matchNumber: SEMIFINAL,
      entryId,
    };
  }

  test('is logged, and sends Ben to the final', async () => {
    const { params, anaEntry, benEntry, sendMatchEnds } =
      await createLevelShootOff();

    await club.referee.call(resolveMatchArrow, {
      params,
      body: buildMatchRuling(anaEntry),
    });

    expect(
      (await club.viewer.call(listRulings, { params, query: {} })).items,
    ).toMatchObject([{ matchNumber: SEMIFINAL, name: 'Ana Silva' }]);
    expect(await sendMatchEnds(club.ben, benEntry, ['9 9 9'], FINAL)).toEqual([
      200,
    ]);
  });

  test('is refused once she has started the final', async () => {
    const { params, anaEntry, callForAna, sendMatchEnds } =
      await createLevelShootOff();
    await club.referee.call(callNearestArrow, callForAna);
    await sendMatchEnds(club.ana, anaEntry, ['9 9 9'], FINAL);

    const { error } = await club.referee.send(resolveMatchArrow, {
      params,
      body: buildMatchRuling(anaEntry),
    });

    expect(error?.key).toBe('competition.errors.nextMatchStarted');
  });
});

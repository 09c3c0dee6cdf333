import { submitEnd } from '../../../src/contract/competitionCards';
import { setEntryStatus } from '../../../src/contract/competitionEntries';
import { buildEnd, submitEnds } from '../../competitionFactory';
import { setUpCompetitionClub } from './fixture';

const { club } = setUpCompetitionClub();

test('the board shows the total, the arrows shot and the counts', async () => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();

  await submitEnds(club.ana, anaEntry, ['X 10 9', '9 8 M']);

  expect((await getEntry(anaEntry)).result).toMatchObject({
    total: 46,
    arrowCount: 6,
    xCount: 1,
    tenCount: 2,
    nineCount: 2,
    hitCount: 5,
  });
});

test('an end that is sent five times at once counts once', async () => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();

  await Promise.all(
    Array.from({ length: 5 }, () => submitEnds(club.ana, anaEntry, ['10 9 8'])),
  );

  expect((await getEntry(anaEntry)).result).toMatchObject({
    total: 27,
    endCount: 1,
  });
});

test('an end that the archer and a referee both enter, in any order, counts once', async () => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();

  await submitEnds(club.referee, anaEntry, ['10 9 8']);
  await submitEnds(club.ana, anaEntry, ['8 10 9']);

  expect((await getEntry(anaEntry)).result.total).toBe(27);
});

test('other scores for a stored end are refused, and repeated in the error', async () => {
  const { anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.referee, anaEntry, ['10 9 8']);

  const { error } = await club.ana.send(submitEnd, {
    params: anaEntry,
    body: buildEnd('9 X 10'),
  });

  expect(error).toMatchObject({
    key: 'competition.errors.endAlreadyScored',
    values: { number: 1, scores: 'X 10 9' },
  });
});

test.each(['ben', 'viewer', 'organizer'] as const)(
  "%s cannot score Ana's card",
  async actor => {
    const { anaEntry } = await club.createLiveCompetition();

    const { status } = await club[actor].send(submitEnd, {
      params: anaEntry,
      body: buildEnd('10 9 8'),
    });

    expect(status).toBe(403);
  },
);

test("a referee scores a guest's card", async () => {
  const { addGuest, getEntry } = await club.createLiveCompetition();
  const guestEntry = await addGuest('Gil Guest');

  await submitEnds(club.referee, guestEntry, ['7 6 5']);

  expect((await getEntry(guestEntry)).result.total).toBe(18);
});

test.each([
  ['too few arrows', buildEnd('10 9'), 'errors.invalidRequest'],
  ['too many arrows', buildEnd('10 9 8 7'), 'errors.invalidRequest'],
  ['an unknown stage', buildEnd('10 9 8', 0, 1), 'errors.invalidRequest'],
  [
    'a skipped index',
    buildEnd('10 9 8', 1),
    'competition.errors.endOutOfOrder',
  ],
])('an end with %s is refused', async (_description, body, expectedKey) => {
  const { anaEntry } = await club.createLiveCompetition();

  expect(
    (await club.ana.send(submitEnd, { params: anaEntry, body })).error?.key,
  ).toBe(expectedKey);
});

test('an end past the last of the round is refused', async () => {
  const { anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, Array(20).fill('9 9 9'));

  expect(
    (
      await club.ana.send(submitEnd, {
        params: anaEntry,
        body: buildEnd('9 9 9', 20),
      })
    ).status,
  ).toBe(409);
});

test.each([
  ['york', '5 5 5 5 5 5', 409],
  ['wa_field_24_red_marked', '5 5 5', 200],
])(
  'starting %s on its second stage (%s) answers %i',
  async (roundCode, labels, expectedStatus) => {
    const { anaEntry } = await club.createLiveCompetition({ roundCode });

    expect(
      (
        await club.ana.send(submitEnd, {
          params: anaEntry,
          body: buildEnd(labels, 0, 1),
        })
      ).status,
    ).toBe(expectedStatus);
  },
);

test('a draft takes no ends', async () => {
  const params = await (await club.createDraft()).addMember(club.ana.memberId);

  const { error } = await club.ana.send(submitEnd, {
    params,
    body: buildEnd('10 9 8'),
  });

  expect(error?.key).toBe('competition.errors.status.draft');
});

test('an end that was queued before a retirement still counts', async () => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();
  await club.organizer.call(setEntryStatus, {
    params: anaEntry,
    body: { status: 'retired' },
  });

  await submitEnds(club.ana, anaEntry, ['10 9 8']);

  expect((await getEntry(anaEntry)).result.total).toBe(27);
});

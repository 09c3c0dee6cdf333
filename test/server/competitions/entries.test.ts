import { randomUUID } from 'node:crypto';
import { RECURVE_OPEN } from '../../../dev/server/competitionSetup';
import { acceptInvitation } from '../../../src/contract/clubJoining';
import { inviteMember, linkMember } from '../../../src/contract/clubMembers';
import { listOwnTargets } from '../../../src/contract/competitionCards';
import {
  drawTargets,
  enterMembers,
  moveEntry,
  putGuest,
  removeEntry,
  setEntryCategory,
  setEntryStatus,
} from '../../../src/contract/competitionEntries';
import {
  closeCompetition,
  deleteCompetition,
  setReferees,
  startCompetition,
  updateCompetition,
} from '../../../src/contract/competitions';
import { createCompetitionClub, submitEnds } from '../../competitionFactory';
import { setUpCompetitionClub } from './fixture';

const { server, club } = setUpCompetitionClub();
const DETAILS = { name: 'Renamed', date: '2027-01-16', roundCode: 'wa18' };

test.each([
  { route: updateCompetition, body: DETAILS },
  { route: deleteCompetition },
  { route: startCompetition },
  {
    route: closeCompetition,
    body: { unfinishedCardCount: 2, disputeCount: 0 },
  },
  { route: setReferees, body: { memberIds: [] } },
  { route: enterMembers, body: { ...RECURVE_OPEN, memberIds: [randomUUID()] } },
  { route: putGuest, body: { ...RECURVE_OPEN, name: 'Guest' } },
  { route: setEntryCategory, body: RECURVE_OPEN },
  { route: setEntryStatus, body: { status: 'disqualified' } },
  { route: moveEntry, body: { slotIndex: 5 } },
  { route: removeEntry },
  { route: drawTargets },
])(
  'an archer is refused $route.method $route.path',
  async ({ route, body }) => {
    const { benEntry } = await club.createLiveCompetition();

    expect(
      (await club.ana.send(route, { params: benEntry, body })).status,
    ).toBe(403);
  },
);

test('entering a member twice keeps one entry', async () => {
  const competition = await club.createLiveCompetition();

  await competition.addMember(club.ana.memberId);

  expect((await competition.getBoard()).entries).toHaveLength(2);
});

test("another club's member cannot be entered", async () => {
  const otherClub = await createCompetitionClub(server.signUp);
  const competition = await club.createDraft();

  await expect(competition.addMember(otherClub.ana.memberId)).rejects.toThrow(
    '404',
  );
});

test("a guest cannot take the id of another competition's entry", async () => {
  const first = await club.createLiveCompetition();
  const second = await club.createDraft();

  const { status } = await club.organizer.send(putGuest, {
    params: { ...first.anaEntry, ...second.params },
    body: { ...RECURVE_OPEN, name: 'Guest' },
  });

  expect(status).toBe(404);
});

test('moving to a taken slot swaps the two archers', async () => {
  const { anaEntry, getBoard } = await club.createLiveCompetition();

  await club.organizer.call(moveEntry, {
    params: anaEntry,
    body: { slotIndex: 1 },
  });

  expect((await getBoard()).entries).toMatchObject([
    { name: 'Ben Okoro', slotIndex: 0 },
    { name: 'Ana Silva', slotIndex: 1 },
  ]);
});

test('a draw closes gaps and groups the categories', async () => {
  const { params, addGuest, getBoard } = await club.createDraft();
  await addGuest('First', { bowType: 'barebow' });
  await addGuest('Second');
  await club.organizer.call(moveEntry, {
    params: await addGuest('Third'),
    body: { slotIndex: 9 },
  });

  await club.organizer.call(drawTargets, { params });

  expect((await getBoard()).entries).toMatchObject([
    { slotIndex: 0, bowType: 'recurve' },
    { slotIndex: 1, bowType: 'recurve' },
    { slotIndex: 2, bowType: 'barebow' },
  ]);
});

test('the round is fixed once the competition is live', async () => {
  const { params } = await club.createLiveCompetition();

  const { error } = await club.organizer.send(updateCompetition, {
    params,
    body: { ...DETAILS, roundCode: 'york' },
  });

  expect(error?.key).toBe('competition.errors.status.live');
});

test('an entry with arrows cannot be removed', async () => {
  const { anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['10 9 8']);

  const { error } = await club.organizer.send(removeEntry, {
    params: anaEntry,
  });

  expect(error?.key).toBe('competition.errors.entryHasArrows');
});

test('indoor arrows cannot move to the compound face', async () => {
  const { anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['X 10 8']);

  const { error } = await club.organizer.send(setEntryCategory, {
    params: anaEntry,
    body: { ...RECURVE_OPEN, bowType: 'compound' },
  });

  expect(error?.key).toBe('competition.errors.faceDiffers');
});

test('an organizer cannot lift their own disqualification', async () => {
  const competition = await club.createLiveCompetition();
  const params = await competition.addMember(club.organizer.memberId);
  await club.referee.call(setEntryStatus, {
    params,
    body: { status: 'disqualified' },
  });

  const { error } = await club.organizer.send(setEntryStatus, {
    params,
    body: { status: 'active' },
  });

  expect(error?.key).toBe('competition.errors.ownCard');
});

describe('a member who was entered without an account gets the card', () => {
  async function enterUnlinkedMember() {
    const competition = await club.createLiveCompetition();
    const memberId = await club.addUnlinkedMember('Cai Jones');
    const { entryId } = await competition.addMember(memberId);
    return { entryId, params: { clubId: club.clubId, memberId } };
  }

  test('after joining with a personal code', async () => {
    const { entryId, params } = await enterUnlinkedMember();
    const account = await server.signUp();

    await account.call(acceptInvitation, {
      body: await club.organizer.call(inviteMember, { params }),
    });

    const { targets } = await account.call(listOwnTargets);
    expect(targets[0]!.cards[2]).toMatchObject({
      id: entryId,
      userId: account.userId,
    });
  });

  test('after a merge with their account', async () => {
    const { entryId, params } = await enterUnlinkedMember();
    const account = await club.addPerson('Cai');

    await club.organizer.call(linkMember, {
      params,
      body: { accountMemberId: account.memberId },
    });

    const { targets } = await account.call(listOwnTargets);
    expect(targets[0]!.cards[2]).toMatchObject({
      id: entryId,
      userId: account.userId,
      name: 'Cai Jones',
    });
  });
});

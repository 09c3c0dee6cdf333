import type { AccountClient } from '../../../dev/server/apiClient';
import { getDuesSummary, getMemberDues } from '../../../src/contract/clubDues';
import { acceptInvitation } from '../../../src/contract/clubJoining';
import {
  getMember,
  getRoster,
  inviteMember,
  linkMember,
  removeMember,
  updateMember,
} from '../../../src/contract/clubMembers';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;
let archer: AccountClient;
let juniorParams: { clubId: string; memberId: string };

beforeEach(async () => {
  club = await createClubFixture(server);
  archer = await server.signUp({ displayName: 'Ollie' });
  juniorParams = {
    ...club.params,
    memberId: await club.addUnlinkedMember('Oliver Pryce'),
  };
});

function createPersonalCode() {
  return club.owner.call(inviteMember, { params: juniorParams });
}

function linkJunior(accountMemberId: string) {
  return club.owner.call(linkMember, {
    params: juniorParams,
    body: { accountMemberId },
  });
}

test('a personal code gives the account the existing row and its dues', async () => {
  await club.billMembers(4500);

  await archer.call(acceptInvitation, { body: await createPersonalCode() });

  expect(
    await archer.call(getMemberDues, { params: juniorParams }),
  ).toMatchObject({ name: 'Oliver Pryce', owedAmount: 4500 });
});

test('only one of two accounts can redeem a personal code', async () => {
  const body = await createPersonalCode();
  const accounts = [archer, await server.signUp()];

  const responses = await Promise.all(
    accounts.map(account => account.send(acceptInvitation, { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('other members cannot read a personal code', async () => {
  const { code } = await createPersonalCode();
  await club.addAccount(archer);

  const member = await archer.call(getMember, { params: juniorParams });

  expect(JSON.stringify(member)).not.toContain(code);
});

test('a member who redeems a personal code is listed once', async () => {
  await club.addAccount(archer);

  await archer.call(acceptInvitation, { body: await createPersonalCode() });

  const { members } = await club.owner.call(getRoster, { params: club.params });
  expect(members).toMatchObject([
    { name: 'Helen Marsh' },
    { name: 'Oliver Pryce', userId: archer.userId },
  ]);
});

test('a person billed under two rows owes one bill less both payments after linking', async () => {
  const accountMemberId = await club.addAccount(archer);
  await club.billMembers(4500);
  await club.changeDue(juniorParams.memberId, 'addPayment', 1000);
  await club.changeDue(accountMemberId, 'addPayment', 500);

  await linkJunior(accountMemberId);

  const { periods } = await club.owner.call(getDuesSummary, {
    params: club.params,
  });
  expect((await club.getMemberDues(accountMemberId)).owedAmount).toBe(3000);
  expect(periods).toMatchObject([{ amount: 9000, paidAmount: 1500 }]);
});

test('linking keeps attendance', async () => {
  const memberId = await club.addAccount(archer);
  const occurrence = await club.addOccurrence();
  await club.markAttendance(occurrence, juniorParams.memberId, 'present');
  await club.markAttendance(occurrence, memberId, 'absent');

  await linkJunior(memberId);

  expect(await club.getMarks(occurrence)).toMatchObject([
    { memberId, status: 'present' },
  ]);
});

test('a payment queued before linking reaches the linked row', async () => {
  await club.billMembers(4500);
  const accountMemberId = await club.addAccount(archer);
  await linkJunior(accountMemberId);

  await club.changeDue(juniorParams.memberId, 'addPayment', 1000);

  expect((await club.getMemberDues(accountMemberId)).owedAmount).toBe(3500);
});

test.each([
  ['removed', removeMember, undefined],
  ['demoted', updateMember, { role: 'coach' }],
])(
  'a personal code stops working once its issuer is %s',
  async (_name, route, body) => {
    const memberId = await club.addAccount(archer, { role: 'admin' });
    const invitation = await archer.call(inviteMember, {
      params: juniorParams,
    });
    await club.owner.send(route, {
      params: { ...club.params, memberId },
      body,
    });

    const { error } = await archer.send(acceptInvitation, { body: invitation });

    expect(error?.key).toBe('club.errors.unknownCode');
  },
);

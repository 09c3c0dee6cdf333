import { randomUUID } from 'node:crypto';
import {
  cancelUnpaidBills,
  getDuesSummary,
  listDueLog,
  listDues,
  type DuesFilter,
} from '../../../src/contract/clubDues';
import { removeMember } from '../../../src/contract/clubMembers';
import { updateClub } from '../../../src/contract/clubs';
import { buildNumberedMembers } from '../../clubFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, PERIOD, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;
let memberId: string;

beforeEach(async () => {
  club = await createClubFixture(server);
  memberId = await club.addUnlinkedMember('Ann Smith');
});

function getSummary() {
  return club.owner.call(getDuesSummary, { params: club.params });
}

async function getOwedAmount() {
  return (await club.getMemberDues(memberId)).owedAmount;
}

async function listNames(filter: DuesFilter) {
  const { items } = await club.owner.call(listDues, {
    params: club.params,
    query: { from: PERIOD, to: PERIOD, filter },
  });
  return items.map(member => member.name);
}

describe('90 members at £95 and 30 at £45', () => {
  let teamAmounts: { teamId: string; amount: number }[];

  beforeEach(async () => {
    teamAmounts = [{ teamId: await club.addTeam('Juniors'), amount: 4500 }];
    await club.importMembers([
      ...buildNumberedMembers('Senior', 88),
      ...buildNumberedMembers('Junior', 30, { teamName: 'Juniors' }),
    ]);
  });

  test('bill £9,900', async () => {
    expect(await club.billMembers(9500, PERIOD, teamAmounts)).toEqual({
      billedCount: 120,
      billedAmount: 990_000,
    });
  });

  test('one £40 payment leaves the member owing £55 and the club owed £9,860', async () => {
    await club.billMembers(9500, PERIOD, teamAmounts);

    await club.changeDue(memberId, 'addPayment', 4000);

    const [total] = (await getSummary()).periods;
    expect(await getOwedAmount()).toBe(5500);
    expect(total!.amount - total!.paidAmount).toBe(986_000);
  });
});

test('billing again bills only those who joined since', async () => {
  await club.billMembers(9500);
  await club.changeDue(memberId, 'addPayment', 4000);
  await club.addUnlinkedMember('Newcomer');

  const result = await club.billMembers(8000);

  expect(result).toEqual({ billedCount: 1, billedAmount: 8000 });
  expect(await getOwedAmount()).toBe(5500);
});

test('a waived bill stays waived when billing is repeated', async () => {
  await club.billMembers(9500);
  await club.changeDue(memberId, 'setAmount', 0);

  await club.billMembers(9500);

  expect(await getOwedAmount()).toBe(0);
});

test('a former member is not billed', async () => {
  await club.owner.call(removeMember, { params: { ...club.params, memberId } });

  expect((await club.billMembers(9500)).billedCount).toBe(1);
});

test('arrears are what is owed for months before the current one', async () => {
  await club.billMembers(1000, '2026-12');
  await club.addUnlinkedMember('Newcomer');
  await club.billMembers(1500);

  expect((await getSummary()).arrearsAmount).toBe(2000);
  expect(await listNames('arrears')).toEqual(['Ann Smith', 'Helen Marsh']);
});

test("a month falls into arrears at the club's midnight", async () => {
  await club.billMembers(1000, '2027-06');

  server.clock.setTime('2027-06-30T23:30:00.000Z');

  expect((await getSummary()).arrearsAmount).toBe(2000);
});

describe('with everyone billed £95', () => {
  beforeEach(() => club.billMembers(9500));

  test('a payment sent twice counts once', async () => {
    const changeId = randomUUID();

    await club.changeDue(memberId, 'addPayment', 4000, changeId);
    await club.changeDue(memberId, 'addPayment', 4000, changeId);

    expect(await getOwedAmount()).toBe(5500);
  });

  test('simultaneous payments all reach the totals', async () => {
    await Promise.all(
      [1000, 2000, 3000].map(amount =>
        club.changeDue(memberId, 'addPayment', amount),
      ),
    );

    expect((await getSummary()).periods).toEqual([
      { period: PERIOD, amount: 19_000, paidAmount: 6000 },
    ]);
  });

  test('a payment above the balance is refused', async () => {
    await expect(club.changeDue(memberId, 'addPayment', 9501)).rejects.toThrow(
      'club.errors.overpayment',
    );
  });

  test('a toggle queued before the bill rose leaves the increase owed', async () => {
    await club.changeDue(memberId, 'setAmount', 12_000);

    await club.changeDue(memberId, 'markPaid', 9500);

    expect(await getOwedAmount()).toBe(2500);
  });

  test('the log records who changed what, newest first', async () => {
    await club.changeDue(memberId, 'addPayment', 4000);
    await club.changeDue(memberId, 'markPaid', 9500);
    await club.changeDue(memberId, 'markUnpaid', 9500);

    const { items } = await club.owner.call(listDueLog, {
      params: club.params,
      query: { memberId },
    });

    expect(
      items.map(({ actorName, kind, amount }) => [actorName, kind, amount]),
    ).toEqual([
      ['Helen Marsh', 'markUnpaid', 9500],
      ['Helen Marsh', 'markPaid', 5500],
      ['Helen Marsh', 'addPayment', 4000],
      ['Helen Marsh', 'bill', 9500],
    ]);
  });

  test('the owing filter leaves out those who have paid', async () => {
    await club.changeDue(memberId, 'markPaid', 9500);

    expect(await listNames('owing')).toEqual(['Helen Marsh']);
  });

  test('a former member who owes money stays in the table', async () => {
    await club.owner.call(removeMember, {
      params: { ...club.params, memberId },
    });

    expect(await listNames('all')).toContain('Ann Smith');
  });

  test('canceling a period keeps the bills that have payments', async () => {
    await club.changeDue(memberId, 'addPayment', 4000);

    await club.owner.call(cancelUnpaidBills, {
      params: { ...club.params, period: PERIOD },
    });

    expect((await getSummary()).periods).toEqual([
      { period: PERIOD, amount: 9500, paidAmount: 4000 },
    ]);
  });

  test('the currency cannot change', async () => {
    const body = {
      name: 'Ashdown Bowmen',
      currency: 'JPY',
      timeZone: 'Europe/London',
    };

    const { error } = await club.owner.send(updateClub, {
      params: club.params,
      body,
    });

    expect(error?.key).toBe('club.errors.currencyLocked');
  });
});

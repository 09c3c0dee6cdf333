import { randomUUID } from 'node:crypto';
import { setUpClub } from '../../dev/server/clubSetup';
import { createEvent } from '../../src/contract/clubCalendar';
import { createAssignment } from '../../src/contract/clubCoaching';
import {
  addMember,
  EMPTY_MEMBER_DETAILS,
} from '../../src/contract/clubMembers';
import { createClub } from '../../src/contract/clubs';
import { createCompetition } from '../../src/contract/competitions';
import { setProfilePhoto } from '../../src/contract/people';
import { buildAssignment, buildEvent } from '../clubFactory';
import { createPhoto } from '../socialFixtures';
import { setUpSocialServer } from './social/support';

const { server, signUp } = setUpSocialServer();

test.each([
  [
    'clubs',
    createClub,
    () => ({ name: 'Weald Archers', currency: 'GBP', timeZone: 'UTC' }),
  ],
  ['clubMembers', addMember, () => ({ ...EMPTY_MEMBER_DETAILS, name: 'Ada' })],
  ['clubEvents', createEvent, () => buildEvent()],
  [
    'clubAssignments',
    createAssignment,
    (memberId: string) => buildAssignment({ memberId }),
  ],
  [
    'competitions',
    createCompetition,
    () => ({ name: 'Winter Open', date: '2027-01-15', roundCode: 'wa18' }),
  ],
] as const)(
  'a repeated creation adds no row to %s, and gets the first response',
  async (table, route, buildBody) => {
    const owner = await signUp();
    const { clubId, ownerMemberId } = await setUpClub(owner);
    const input = {
      params: { clubId },
      body: buildBody(ownerMemberId),
      idempotencyKey: randomUUID(),
    };
    const allRows = server.db.selectFrom(table).select('id');
    const { body } = await owner.send(route, input);
    const rowCount = (await allRows.execute()).length;

    const response = await owner.send(route, input);

    expect(response).toMatchObject({ status: 200, body });
    expect(await allRows.execute()).toHaveLength(rowCount);
  },
);

test('setting the same profile photo again succeeds', async () => {
  const archer = await signUp();
  const body = { mediaId: (await archer.uploadFile(await createPhoto())).id };
  await archer.call(setProfilePhoto, { body });

  expect((await archer.send(setProfilePhoto, { body })).status).toBe(200);
});

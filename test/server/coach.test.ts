import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import { createBowSetup } from '../../dev/server/bowSetups';
import type { Session } from '../../src/archery/session';
import { askCoach, listCoachReplies } from '../../src/contract/coach';
import { syncCounter } from '../../src/contract/counter';
import { FADING_SCORES, LEFT_TAPS } from '../groupFactory';
import { buildDeclaredSession, buildFinishedSession } from '../sessionFactory';
import { setUpTestServer } from './harness';

const server = setUpTestServer();
const GUEST_CARD = {
  origin: 'guest',
  guest: { name: 'Deniz', hostSessionId: randomUUID() },
} as const;

async function signUpPro() {
  const account = await server.signUp();
  await server.grantPro(account.userId, '2027-02-01T00:00:00.000Z');
  return account;
}

async function saveAndAsk(
  account: AccountClient,
  session: Session = buildFinishedSession('wa720_70', FADING_SCORES),
) {
  const input = { params: { id: session.id } };
  await account.saveSession(session);
  const { replies } = await account.call(askCoach, input);
  return {
    input,
    replies,
    review: replies.find(reply => reply.kind === 'coach')!.content,
    sightAdvice: replies.find(reply => reply.kind === 'sight')!.content,
  };
}

test('asking is refused once Pro has expired', async () => {
  const account = await signUpPro();
  const { input } = await saveAndAsk(account);
  server.clock.setTime('2027-02-02T00:00:00.000Z');

  expect((await account.send(askCoach, input)).error?.key).toBe(
    'errors.proRequired',
  );
});

test('stored replies stay readable after Pro has expired', async () => {
  const account = await signUpPro();
  const { input, replies } = await saveAndAsk(account);
  server.clock.setTime('2027-02-02T00:00:00.000Z');

  expect(await account.call(listCoachReplies, input)).toEqual({ replies });
});

test("nobody can ask about or read another archer's session", async () => {
  const { input } = await saveAndAsk(await signUpPro());
  const stranger = await signUpPro();

  expect((await stranger.send(askCoach, input)).status).toBe(404);
  expect(await stranger.call(listCoachReplies, input)).toEqual({ replies: [] });
});

test('the 61st request in a minute is refused', async () => {
  const account = await signUpPro();
  const input = { params: { id: randomUUID() } };

  const responses = await Promise.all(
    Array.from({ length: 61 }, () => account.send(askCoach, input)),
  );

  expect(responses.filter(({ status }) => status === 429)).toMatchObject([
    { error: { key: 'errors.rateLimited' } },
  ]);
});

test('a session whose finish has not synced is not reviewed', async () => {
  const account = await signUpPro();
  const session = buildFinishedSession('wa720_70', '9', { finishedAt: null });
  await account.saveSession(session);

  expect(
    (await account.send(askCoach, { params: { id: session.id } })).error?.key,
  ).toBe('coach.errors.notSynced');
});

test('asking after a correction replaces the reply', async () => {
  const account = await signUpPro();
  const first = await saveAndAsk(account);

  const second = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', '9', first.input.params),
  );

  expect(first.review.findings).toMatchObject([{ kind: 'fade' }]);
  expect(second.replies).toMatchObject([
    { content: { findings: [] } },
    { kind: 'sight' },
  ]);
});

test('deleting a session deletes its replies', async () => {
  const account = await signUpPro();
  const { id } = (await saveAndAsk(account)).input.params;

  await account.deleteSession(id);

  expect(
    await server.db
      .selectFrom('coachReplies')
      .select('id')
      .where('sessionId', '=', id)
      .execute(),
  ).toEqual([]);
});

test('sight advice uses the set-up: 10 cm at 70 m with 70 cm from eye to sight is 1 mm', async () => {
  const account = await signUpPro();
  const bowSetupId = await createBowSetup(account, { eyeToSightCm: 70 });

  const { sightAdvice } = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', LEFT_TAPS, { bowSetupId }),
  );

  expect(sightAdvice).toMatchObject([
    { advice: { sightMove: { moveMm: { x: expect.closeTo(-1) } } } },
  ]);
});

test("the usual average includes a paper score, but no later session or guest's card", async () => {
  const account = await signUpPro();
  await account.saveSession(
    buildDeclaredSession(
      'wa720_70',
      { total: 576 },
      { shotDate: '2026-06-01' },
    ),
  );
  await account.saveSession(
    buildFinishedSession('wa720_70', '3', {
      ...GUEST_CARD,
      shotDate: '2026-06-02',
    }),
  );
  await account.saveSession(
    buildFinishedSession('wa720_70', '10', { shotDate: '2026-06-14' }),
  );

  const { review } = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', '9', { shotDate: '2026-06-13' }),
  );

  expect(review.comparison).toEqual({
    average: 9,
    usualAverage: 8,
    sessionCount: 1,
  });
});

test("a guest's card is not compared with the host's history", async () => {
  const account = await signUpPro();
  await account.saveSession(
    buildFinishedSession('wa720_70', '9', { shotDate: '2026-06-01' }),
  );

  const { review } = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', '3', GUEST_CARD),
  );

  expect(review.comparison).toBeNull();
});

test('the trend follows the dates shot, not the order of upload', async () => {
  const account = await signUpPro();
  for (const day of [8, 7, 6, 5, 4, 3, 2]) {
    await account.saveSession(
      buildFinishedSession('wa720_70', String(day), {
        shotDate: `2026-06-0${day}`,
      }),
    );
  }

  const { review } = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', '9'),
  );

  expect(review.findings).toMatchObject([
    { kind: 'improving', sessionCount: 8, averageChange: 7 },
  ]);
});

test('a week of volume is the counter and scored arrows of the seven days up to the session', async () => {
  const account = await signUpPro();
  const countsByDate = {
    '2026-05-23': 100,
    '2026-05-30': 100,
    '2026-06-06': 100,
    '2026-06-07': 200,
    '2026-06-14': 500,
  };
  const restoredDays = Object.entries(countsByDate).map(
    ([date, arrowCount]) => ({ date, arrowCount }),
  );
  await account.call(syncCounter, { body: { restoredDays } });

  const { review } = await saveAndAsk(
    account,
    buildFinishedSession('wa720_70', '9', { shotDate: '2026-06-13' }),
  );

  expect(review.findings).toMatchObject([
    { kind: 'volumeJump', weekArrowCount: 272, usualArrowCount: 100 },
  ]);
});

test('a target nearer than the sight gets advice without a sight movement', async () => {
  const session = buildFinishedSession('wa720_70', LEFT_TAPS);
  const stages = session.stages.map(stage => ({
    ...stage,
    distance: Number.MIN_VALUE,
  }));

  const { sightAdvice } = await saveAndAsk(await signUpPro(), {
    ...session,
    stages,
  });

  expect(sightAdvice).toMatchObject([
    { advice: { verdict: 'moveSight', sightMove: null } },
  ]);
});

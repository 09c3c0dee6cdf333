import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import type { Session } from '../../src/archery/session';
import { getSession, putSession } from '../../src/contract/sessions';
import {
  buildDeclaredSession,
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../sessionFactory';
import { setUpTestServer } from './harness';
import { buildLargestSession, buildPutInput } from './sessionRequests';

const server = setUpTestServer();
let archer: AccountClient;

beforeAll(async () => {
  archer = await server.signUp();
});

async function saveAndFetch(session: Session) {
  await archer.saveSession(session);
  return archer.call(getSession, { params: { id: session.id } });
}

describe('totals', () => {
  test('9, 9, 8, M, 10, X total 46', async () => {
    const session = enterArrows(buildPracticeSession(), [
      '9',
      '9',
      '8',
      'M',
      '10',
      'X',
    ]);

    expect(await saveAndFetch(session)).toMatchObject({
      total: 46,
      arrowCount: 6,
      xCount: 1,
      tenCount: 2,
      nineCount: 2,
      average: expect.closeTo(7.67),
      groupCenter: null,
    });
  });

  test('72 nines uploaded twice are 72 arrows and 648', async () => {
    const input = buildPutInput(buildFinishedSession('wa720_70', '9'));
    await Promise.all([
      archer.call(putSession, input),
      archer.call(putSession, input),
    ]);

    expect(
      await archer.call(getSession, { params: input.params }),
    ).toMatchObject({ arrowCount: 72, total: 648 });
  });

  test("a client's total and userId are ignored", async () => {
    const session = {
      ...enterArrows(buildPracticeSession(), ['7']),
      total: 720,
      userId: randomUUID(),
    };

    expect(await saveAndFetch(session)).toMatchObject({
      total: 7,
      userId: archer.userId,
    });
  });

  test("a York's first stage of 100 yd is 91 m", async () => {
    expect(await saveAndFetch(buildRoundSession('york'))).toMatchObject({
      distanceM: 91,
      arrowsPerEnd: 6,
      plannedEnds: 12,
    });
  });

  test('the largest session that the contract allows is stored', async () => {
    expect(await saveAndFetch(buildLargestSession())).toMatchObject({
      arrowCount: 7200,
    });
  });
});

describe('rounds', () => {
  const buildCompleteRound = (overrides = {}) =>
    buildFinishedSession('wa720_70', '9', overrides);

  test('a free practice that matches one round is detected and rankable', async () => {
    expect(
      await saveAndFetch(buildCompleteRound({ roundCode: null })),
    ).toMatchObject({ roundCode: 'wa720_70', isRankable: true });
  });

  test.each([
    [
      'a card one end short',
      buildFinishedSession('portsmouth', repeatLabel('7', 57)),
    ],
    ['an unfinished card', buildCompleteRound({ finishedAt: null })],
    [
      'a 70 m round shot at 10 m',
      buildCompleteRound({
        stages: buildCompleteRound().stages.map(stage => ({
          ...stage,
          distance: 10,
        })),
      }),
    ],
    ['an import', buildCompleteRound({ origin: 'import' })],
    [
      "a guest's card",
      buildCompleteRound({
        origin: 'guest',
        guest: { name: 'Sam', hostSessionId: randomUUID() },
      }),
    ],
    [
      'a declared total',
      buildDeclaredSession('wa720_70', { total: 700 }, { origin: 'scored' }),
    ],
  ])('%s is stored but not rankable', async (_name, session) => {
    expect(await saveAndFetch(session)).toMatchObject({ isRankable: false });
  });
});

describe('rule violations', () => {
  test('an 8 on a five-zone face is refused', async () => {
    const session = enterArrows(buildRoundSession('york'), ['9']);
    session.ends[0].arrows[0].value = 8;

    expect(await archer.send(putSession, buildPutInput(session))).toMatchObject(
      {
        status: 400,
        error: { field: 'body.session.ends.0.arrows.0.value' },
      },
    );
  });

  test.each([
    [
      'stages.0.faceCode',
      { stages: [buildStage({ faceCode: 'constructor' })] },
    ],
    ['roundCode', { roundCode: 'constructor' }],
    ['notes', { notes: 'lone \ud800 surrogate' }],
    ['id', { id: randomUUID() }],
  ])('an invalid %s is named', async (field, overrides) => {
    const input = buildPutInput(buildPracticeSession());
    Object.assign(input.body.session, overrides);

    expect(await archer.send(putSession, input)).toMatchObject({
      status: 400,
      error: { field: `body.session.${field}` },
    });
  });
});

test('a timestamp with more digits than PostgreSQL parses gets 400', async () => {
  const startedAt = `2027-01-15T10:00:00.${'1'.repeat(200)}Z`;
  const input = buildPutInput(
    buildFinishedSession('wa720_70', '9', { startedAt }),
  );

  expect(await (await server.signUp()).send(putSession, input)).toMatchObject({
    status: 400,
    error: { field: 'body.session.startedAt' },
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DEMO_LOCATION } from '../../../dev/demo/location';
import type { RawInput, RawResponse } from '../../../dev/server/apiClient';
import { setUpClub } from '../../../dev/server/clubSetup';
import { setUpCompetition } from '../../../dev/server/competitionSetup';
import {
  createSocialClient,
  type SocialClient,
} from '../../../dev/server/socialClient';
import { SERVER_MODULES } from '../../../server/modules';
import { deleteAccount } from '../../../src/contract/accountDeletion';
import { revokeToken } from '../../../src/contract/auth';
import { previewInvitation } from '../../../src/contract/clubJoining';
import { uploadMedia } from '../../../src/contract/media';
import type { Route } from '../../../src/contract/route';
import { buildEnd, buildRuling } from '../../competitionFactory';
import { createPhoto } from '../../socialFixtures';
import { startTestServer, type TestServer } from '../harness';
import { createMutationArbitrary } from '../inputArbitraries';
import { CLUB_SAMPLES } from './clubSamples';
import { COMPETITION_SAMPLES } from './competitionSamples';
import { openDatabaseProbe, type DatabaseProbe } from './databaseProbe';
import { createDemoRecords, type DemoRecords } from './demoRecords';
import { SOCIAL_SAMPLES, TRAINING_SAMPLES } from './personalSamples';
import { buildSampleInput, type RequestSample } from './requestSample';

const SEED_TIMEOUT_MS = 180_000;
const MAX_WRITE_COUNT = 200;
const SAMPLES: RequestSample[] = [
  ...TRAINING_SAMPLES,
  ...SOCIAL_SAMPLES,
  ...COMPETITION_SAMPLES,
  ...CLUB_SAMPLES,
  [revokeToken, 'invitee', 'notSent'],
  [deleteAccount, 'athlete', 'notSent'],
];
const CASES = SAMPLES.map(sample => {
  const [route, login, strangerOutcome] = sample;
  return {
    name: `${route.method} ${route.path}`,
    sample,
    route,
    login,
    strangerOutcome,
  };
});

let server: TestServer;
let records: DemoRecords;
let probe: DatabaseProbe;

beforeAll(async () => {
  // The demo data is dated from the real clock.
  server = await startTestServer({
    now: () => new Date(),
    log: { level: 'silent' },
  });
  records = await createDemoRecords(server);
  probe = await openDatabaseProbe(server.databaseUrl);
}, SEED_TIMEOUT_MS);

afterAll(async () => {
  await probe?.close();
  await server.close();
});

test('every JSON route that takes a session token has a sample', () => {
  const sampledRoutes: Route[] = [
    uploadMedia,
    ...CASES.map(({ route }) => route),
  ];

  const unsampledPaths = SERVER_MODULES.flatMap(({ routes = [] }) => routes)
    .filter(({ route }) => !route.isPublic && !sampledRoutes.includes(route))
    .map(({ route }) => route.path);

  expect(unsampledPaths).toEqual([]);
});

describe("a stranger with private accounts' ids reads and changes nothing of theirs", () => {
  let stranger: SocialClient;
  let ownParams: { clubId: string; competitionId: string };
  let privateValues: string[];

  beforeAll(async () => {
    await server.db.updateTable('users').set({ isPrivate: true }).execute();
    privateValues = await probe.listPrivateValues();
    stranger = await createSocialClient(
      server.url,
      await server.signUp({ locationGeo: DEMO_LOCATION }),
    );
    await server.grantPro(stranger.userId);
    const { clubId } = await setUpClub(stranger);
    await server.runOperatorCommand('verify-club', clubId);
    ownParams = {
      clubId,
      ...(await setUpCompetition(stranger, clubId)).params,
    };
  });

  afterAll(() =>
    server.db.updateTable('users').set({ isPrivate: false }).execute(),
  );

  /** A request that names a record inside a club or competition is also sent through the stranger's own. */
  function listVariants(route: Route, input: RawInput) {
    const { clubId, competitionId, ...otherParams } = Object(input.params);
    const otherText = JSON.stringify([otherParams, input.body]);
    const namesInnerRecord =
      route.path.includes(':userId') ||
      privateValues.some(value => otherText.includes(value));
    return (clubId || competitionId) && namesInnerRecord
      ? [input, { ...input, params: { ...otherParams, ...ownParams } }]
      : [input];
  }

  test.each(
    CASES.filter(({ strangerOutcome }) => strangerOutcome !== 'notSent'),
  )('$name', async ({ sample, route, strangerOutcome }) => {
    const expectedStatuses = strangerOutcome === 'allowed' ? [200] : [403, 404];
    const tableVersions = await probe.readTableVersions(stranger.userId);

    for (const input of listVariants(
      route,
      buildSampleInput(sample, records),
    )) {
      const { status, body } = await stranger.send(route, input);
      const responseText = JSON.stringify(body);

      expect(expectedStatuses).toContain(status);
      expect(
        privateValues.filter(value => responseText.includes(value)),
      ).toEqual([]);
    }
    expect(await probe.readTableVersions(stranger.userId)).toEqual(
      tableVersions,
    );
  });

  test.each(SERVER_MODULES.flatMap(({ socketEvents = [] }) => socketEvents))(
    'socket event $event.name',
    async ({ event }) => {
      const socket = await server.connectSocket(stranger.token);
      const payload = {
        ...records.params,
        ...buildEnd('10 9 8'),
        ...buildRuling('10', '9'),
      };

      expect(await socket.emitWithAck(event.name, payload)).toMatchObject({
        error: { key: 'errors.notFound' },
      });
    },
  );
});

describe('malformed bodies from a permitted caller get 400 and change nothing', () => {
  test.each(CASES.filter(({ route }) => route.body))(
    '$name',
    async ({ sample, route, login }) => {
      const input = buildSampleInput(sample, records);
      const malformedBodies = fc
        .sample(createMutationArbitrary(input.body), {
          seed: 720,
          numRuns: 12,
          unbiased: true,
        })
        .map(body => JSON.parse(JSON.stringify(body ?? null)))
        .filter(body => !route.body!.safeParse(body).success);
      const tableVersions = await probe.readTableVersions();

      const responses = await Promise.all(
        malformedBodies.map(body =>
          records.accounts[login].send(route, { ...input, body }),
        ),
      );

      expect(new Set(responses.map(({ status }) => status))).toEqual(
        new Set([400]),
      );
      expect(await probe.readTableVersions()).toEqual(tableVersions);
    },
  );
});

describe('a connection that drops after any write statement gives 503, stores nothing, and lets a retry succeed', () => {
  afterEach(() => probe.scheduleConnectionDrop(0));

  /** Drops the connection one statement later in each attempt, until the request has no more statements. */
  async function expectAtomicWrite(sendRequest: () => Promise<RawResponse>) {
    const tableVersions = await probe.readTableVersions();
    let attemptCount = 0;
    let response;
    do {
      expect(await probe.readTableVersions()).toEqual(tableVersions);
      attemptCount += 1;
      await probe.scheduleConnectionDrop(attemptCount);
      response = await sendRequest();
    } while (response.status === 503 && attemptCount < MAX_WRITE_COUNT);

    expect(response.error).toBeUndefined();
    expect(attemptCount).toBeGreaterThan(1);
  }

  test('POST /media', async () => {
    const photo = new Blob([await createPhoto()]);

    await expectAtomicWrite(() => records.accounts.coach.sendUpload(photo));
  });

  test.each(
    CASES.filter(
      ({ route }) => route.method !== 'GET' && route !== previewInvitation,
    ),
  )('$name', async ({ sample, route, login }) => {
    const input = {
      ...buildSampleInput(sample, records),
      idempotencyKey: randomUUID(),
    };

    await expectAtomicWrite(() => records.accounts[login].send(route, input));
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { AccountClient, RawInput } from '../../dev/server/apiClient';
import { SERVER_MODULES } from '../../server/modules';
import { errorResponseSchema } from '../../src/contract/common';
import type { Route } from '../../src/contract/route';
import { buildFinishedSession } from '../sessionFactory';
import { setUpTestServer } from './harness';
import {
  createMalformedArbitrary,
  createShapedArbitrary,
} from './inputArbitraries';

const SEED = 720;
const PRIVATE_NOTES = 'private notes of another user';
const ROUTES = SERVER_MODULES.flatMap(({ routes = [] }) =>
  routes.map(({ route }) => route),
);
const SOCKET_EVENTS = SERVER_MODULES.flatMap(({ socketEvents = [] }) =>
  socketEvents.map(({ event }) => event),
);

const server = setUpTestServer();
let caller: AccountClient;
/** The ids of another user and of that user's session. */
let foreignIds: string[];

async function signUpCaller() {
  caller = await server.signUp();
  await server.grantPro(caller.userId);
}

beforeAll(async () => {
  const otherUser = await server.signUp();
  const session = buildFinishedSession('wa720_70', '9', {
    notes: PRIVATE_NOTES,
  });
  await otherUser.saveSession(session);
  foreignIds = [otherUser.userId, session.id];
  await signUpCaller();
});

/** Replaces the caller if an earlier request revoked its token or deleted its account. */
async function sendSignedIn(route: Route, input: RawInput) {
  const response = await caller.send(route, input);
  if (response.error?.key !== 'errors.unauthorized') {
    return response;
  }
  await signUpCaller();
  return caller.send(route, input);
}

function sampleInputs(
  route: Route,
  count: number,
  malformedPart?: 'params' | 'query' | 'body',
) {
  const parts = {
    params: createShapedArbitrary(route.params, foreignIds),
    query: createShapedArbitrary(route.query, foreignIds),
    body: createShapedArbitrary(route.body, foreignIds),
    ...(malformedPart && {
      [malformedPart]: createMalformedArbitrary(
        route[malformedPart]!,
        foreignIds,
      ),
    }),
  };
  return fc.sample(fc.record(parts), {
    seed: SEED,
    numRuns: count,
    unbiased: true,
  });
}

function isBodyValid(route: Route, { body }: RawInput) {
  return (
    !route.body ||
    route.body.safeParse(JSON.parse(JSON.stringify(body ?? null))).success
  );
}

/** Sends `input`, and describes how the response breaks the API's guarantees, if it does. */
async function findFault(route: Route, input: RawInput) {
  const { status, body, error } = await sendSignedIn(route, input);
  if (status >= 500) {
    return `status ${status}`;
  }
  if (JSON.stringify(body).includes(PRIVATE_NOTES)) {
    return "another user's notes in the response";
  }
  if (status >= 400 && !errorResponseSchema.safeParse(body).success) {
    return 'an error body outside errorResponseSchema';
  }
  return isBodyValid(route, input) || error?.field
    ? null
    : 'no field named for an invalid body';
}

async function listFaults(route: Route, inputs: RawInput[]) {
  const faults = [];
  for (const input of inputs) {
    const fault = await findFault(route, input);
    if (fault) {
      faults.push(`${fault}: ${JSON.stringify(input).slice(0, 500)}`);
    }
  }
  return faults;
}

describe.each(ROUTES)('$method $path', route => {
  test("handles boundary values and another user's ids", async () => {
    expect(await listFaults(route, sampleInputs(route, 8))).toEqual([]);
  });

  for (const part of (['params', 'query', 'body'] as const).filter(
    name => route[name],
  )) {
    test(`handles malformed ${part}`, async () => {
      const count = part === 'params' ? 5 : 30;

      expect(await listFaults(route, sampleInputs(route, count, part))).toEqual(
        [],
      );
    });
  }
});

test('every operation that is not declared public refuses a missing token', async () => {
  const operations = Object.entries(server.app.swagger().paths!).flatMap(
    ([path, methods]) =>
      Object.entries(methods as Record<string, { security: unknown[] }>)
        .filter(([, { security }]) => security.length > 0)
        .map(([method]) => ({ method: method.toUpperCase(), path })),
  );

  expect(operations.length).toBeGreaterThanOrEqual(
    ROUTES.filter(route => !route.isPublic).length,
  );
  for (const { method, path } of operations) {
    const response = await fetch(
      server.url + path.replace(/\{\w+\}/g, randomUUID()),
      { method },
    );

    expect([method, path, response.status]).toEqual([method, path, 401]);
  }
});

test('no socket event answers a malformed payload with an internal error', async () => {
  const socket = await server.connectSocket((await server.signUp()).token);
  const faults = [];

  for (const { name, payload } of SOCKET_EVENTS) {
    for (const value of fc.sample(
      createMalformedArbitrary(payload, foreignIds),
      { seed: SEED, numRuns: 30 },
    )) {
      const { error } = await socket.emitWithAck(name, value);
      if (error?.key === 'errors.internal') {
        faults.push({ name, value });
      }
    }
  }

  expect(faults).toEqual([]);
});

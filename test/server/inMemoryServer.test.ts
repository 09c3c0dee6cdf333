import { randomUUID } from 'node:crypto';
import axios, { type CreateAxiosDefaults } from 'axios';
import { createInMemoryServer } from '../inMemoryServer';
import { buildFinishedSession } from '../sessionFactory';
import { setUpTestServer, START_TIME } from './harness';
import { buildDeleteInput, buildPutInput } from './sessionRequests';

const server = setUpTestServer();

const session = buildFinishedSession('wa720_70', '9');
const url = `/sessions/${session.id}`;
const creation = { method: 'PUT', url, data: buildPutInput(session).body };
const rename = {
  method: 'PATCH',
  url: '/me',
  data: { displayName: 'Ana', isMinor: true },
  headers: { 'Idempotency-Key': randomUUID() },
};
const REQUESTS = [
  { url: '/me' },
  rename,
  { method: 'PATCH', url: '/me', data: { displayName: 'Ana Ruiz' } },
  rename,
  creation,
  { method: 'PUT', url, data: buildPutInput(session).body },
  {
    method: 'PUT',
    url,
    data: buildPutInput({ ...session, roundCode: 'unknown' }).body,
  },
  {
    method: 'PUT',
    url,
    data: buildPutInput(
      { ...session, notes: 'Windy' },
      { baseUpdatedAt: START_TIME },
    ).body,
  },
  creation,
  { url },
  { url: '/sessions' },
  {
    method: 'DELETE',
    url,
    data: buildDeleteInput(session.id, {
      baseUpdatedAt: '2027-01-15T12:00:00.001Z',
    }).body,
  },
  { url },
  { url: '/sessions' },
  { method: 'DELETE', url: '/auth/token' },
  { url: '/me' },
];

/** The responses to `REQUESTS`, without the generated user id and the opaque cursor. */
async function recordResponses(config: CreateAxiosDefaults) {
  const http = axios.create({
    ...config,
    proxy: false,
    validateStatus: () => true,
  });
  const { token, user } = (
    await http.post('/auth/google', { identityToken: 'archer' })
  ).data;
  http.defaults.headers.common.Authorization = `Bearer ${token}`;
  const responses = [];
  for (const request of REQUESTS) {
    const { status, data } = await http.request(request);
    responses.push({ status, ...data, cursor: undefined });
  }
  return JSON.parse(JSON.stringify(responses).replaceAll(user.id, 'user'));
}

test('the in-memory server answers as the real one does', async () => {
  const { adapter } = createInMemoryServer({ now: server.clock.now });

  expect(await recordResponses({ adapter })).toEqual(
    await recordResponses({ baseURL: server.url }),
  );
});

import { generateKeyPairSync } from 'node:crypto';
import createFastify from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { createPlayStore } from '../../server/billing/playStore';
import { START_TIME } from './harness';

const APPLICATION_PATH = '/androidpublisher/v3/applications/app.linecutter';
const ACCESS_TOKEN = 'access-token';
const SERVICE_ACCOUNT_EMAIL = 'billing@example.com';
const SENDER = { email: 'pubsub@example.com', audience: 'linecutter-billing' };

const now = () => new Date(START_TIME);

/** A loopback mock of Google's token endpoint and Play's subscription API, and the real client for it. */
export async function startLocalPlayApi() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const state = {
    isAvailable: true,
    subscriptionsByToken: new Map<string, object>(),
    acknowledgments: [] as string[],
  };
  const app = createFastify();

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  app.addHook('onRequest', async (request, reply) => {
    if (!state.isAvailable) {
      return reply.code(500).send();
    }
    if (
      request.url !== '/token' &&
      request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`
    ) {
      return reply.code(401).send();
    }
  });
  app.post<{ Body: { assertion: string } }>('/token', async ({ body }) => {
    await jwtVerify(body.assertion, publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `${url}/token`,
      currentDate: now(),
    });
    return { access_token: ACCESS_TOKEN };
  });
  app.get<{ Params: { token: string } }>(
    `${APPLICATION_PATH}/purchases/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) =>
      state.subscriptionsByToken.get(params.token) ?? reply.code(400).send(),
  );
  app.post<{ Params: { '*': string } }>(
    `${APPLICATION_PATH}/purchases/subscriptions/*`,
    async ({ params }) => {
      state.acknowledgments.push(params['*']);
      return {};
    },
  );
  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    close: () => app.close(),
    playStore: createPlayStore({
      applicationUrl: url + APPLICATION_PATH,
      serviceAccount: {
        email: SERVICE_ACCOUNT_EMAIL,
        privateKey,
        tokenUrl: `${url}/token`,
      },
      sender: { ...SENDER, keySet: () => publicKey },
      now,
    }),
    signSenderToken: (claims: JWTPayload = {}) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: SENDER.audience,
        email: SENDER.email,
        email_verified: true,
        sub: 'pubsub',
        exp: now().getTime() / 1000 + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}

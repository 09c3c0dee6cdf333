import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  type AccountClient,
} from '../../dev/server/apiClient';
import {
  receivePlayNotification,
  submitReceipt,
} from '../../src/contract/billing';
import { getCurrentUser } from '../../src/contract/users';
import { startTestServer, START_TIME, type TestServer } from './harness';
import { startLocalPlayApi } from './localPlayApi';

const PRODUCT_ID = 'app.linecutter.pro.yearly';

let play: Awaited<ReturnType<typeof startLocalPlayApi>>;
let server: TestServer;
let buyer: AccountClient;
let purchaseToken: string;

beforeAll(async () => {
  play = await startLocalPlayApi();
  server = await startTestServer({
    billing: { play: play.playStore },
    log: { level: 'silent' },
  });
});

beforeEach(async () => {
  play.state.isAvailable = true;
  play.state.acknowledgments = [];
  buyer = await server.signUp();
  purchaseToken = randomUUID();
});

afterAll(() => Promise.all([server.close(), play.close()]));

function setSubscription(changes = {}, token = purchaseToken) {
  play.state.subscriptionsByToken.set(token, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: START_TIME,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.userId },
    lineItems: [{ productId: PRODUCT_ID, expiryTime: '2028-01-15T12:00:00Z' }],
    ...changes,
  });
}

function sendReceipt(account: AccountClient, token = purchaseToken) {
  return account.send(submitReceipt, { body: { store: 'play', token } });
}

async function sendNotification(senderClaims = {}) {
  const sender = createApiClient(
    server.url,
    await play.signSenderToken(senderClaims),
  );
  const json = JSON.stringify({ subscriptionNotification: { purchaseToken } });
  return sender.send(receivePlayNotification, {
    body: { message: { data: Buffer.from(json).toString('base64') } },
  });
}

test('an active subscription grants Pro until its expiry', async () => {
  setSubscription();

  const { body } = await sendReceipt(buyer);

  expect(body).toEqual({
    isPro: true,
    proExpiresAt: '2028-01-15T12:00:00.000Z',
  });
});

test('a recorded purchase is acknowledged', async () => {
  setSubscription();

  await sendReceipt(buyer);

  expect(play.state.acknowledgments).toEqual([
    `${PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`,
  ]);
});

test.each([
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
])('in the state %s, isPro is %s', async (state, isPro) => {
  setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await sendReceipt(buyer)).body).toMatchObject({ isPro });
});

test.each(['unknown-token', '..', 'a/b?c'])(
  'the token "%s" is refused',
  async token => {
    expect((await sendReceipt(buyer, token)).error?.key).toBe(
      'pro.errors.invalidReceipt',
    );
  },
);

test("another account cannot use the buyer's token", async () => {
  setSubscription();

  expect((await sendReceipt(await server.signUp())).status).toBe(409);
});

test('a replaced subscription grants nothing, even if its token is sent again', async () => {
  const other = await server.signUp();
  setSubscription();
  setSubscription(
    {
      linkedPurchaseToken: purchaseToken,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: other.userId },
    },
    'replacement',
  );
  await sendReceipt(buyer);

  await sendReceipt(other, 'replacement');

  expect(await buyer.call(getCurrentUser)).toMatchObject({ isPro: false });
  expect((await sendReceipt(buyer)).body).toMatchObject({ isPro: false });
});

test('a notification of a revoked subscription ends Pro', async () => {
  setSubscription();
  await sendReceipt(buyer);
  setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

  await sendNotification();

  expect(await buyer.call(getCurrentUser)).toMatchObject({ isPro: false });
});

test('a notification from another sender is refused', async () => {
  expect((await sendNotification({ email: 'other@example.com' })).status).toBe(
    403,
  );
});

test("an outage of Play's API gives a retryable error", async () => {
  setSubscription();
  play.state.isAvailable = false;

  expect((await sendReceipt(buyer)).status).toBe(503);
});

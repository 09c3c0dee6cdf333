import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import { createAppStore } from '../../server/billing/appStore';
import { deleteUser } from '../../server/users/deleteUser';
import {
  receiveAppStoreNotification,
  submitReceipt,
} from '../../src/contract/billing';
import { getCurrentUser } from '../../src/contract/users';
import { HOUR_MS, setUpTestServer, START_TIME } from './harness';
import { createLocalAppStore } from './localAppStore';

const APP = { bundleId: 'app.linecutter', appAppleId: 720 };
const START_MS = Date.parse(START_TIME);
const MONTH_MS = 30 * 24 * HOUR_MS;
const RENEWAL = {
  purchaseDate: START_MS + MONTH_MS,
  signedDate: START_MS + MONTH_MS,
  expiresDate: START_MS + 2 * MONTH_MS,
};
const REFUND = {
  signedDate: START_MS + HOUR_MS,
  revocationDate: START_MS + HOUR_MS,
};

const { rootCertificate, signPayload } = createLocalAppStore();
const server = setUpTestServer({
  billing: {
    appStore: createAppStore({
      ...APP,
      rootCertificate,
      checksRevocation: false,
    }),
  },
});
let buyer: AccountClient;
let transaction: Record<string, unknown>;

beforeEach(async () => {
  buyer = await server.signUp();
  transaction = {
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: 'app.linecutter.pro.monthly',
    originalTransactionId: randomUUID(),
    appAccountToken: buyer.userId,
    purchaseDate: START_MS,
    signedDate: START_MS,
    expiresDate: START_MS + MONTH_MS,
  };
});

function sendToken(account: AccountClient, token: string) {
  return account.send(submitReceipt, { body: { store: 'appStore', token } });
}

async function sendReceipt(account: AccountClient, changes = {}) {
  return sendToken(account, await signPayload({ ...transaction, ...changes }));
}

async function sendNotification(changes = {}, sign = signPayload) {
  const signedTransactionInfo = await sign({ ...transaction, ...changes });
  const signedPayload = await sign({
    signedDate: START_MS,
    data: { ...APP, environment: 'Production', signedTransactionInfo },
  });
  return server.anonymous.send(receiveAppStoreNotification, {
    body: { signedPayload },
  });
}

async function isPro(account: AccountClient) {
  return (await account.call(getCurrentUser)).isPro;
}

describe('verification', () => {
  test.each(['Production', 'Sandbox'])(
    'a %s receipt grants Pro',
    async environment => {
      await sendReceipt(buyer, { environment });

      expect(await buyer.call(getCurrentUser)).toMatchObject({
        isPro: true,
        proExpiresAt: '2027-02-14T12:00:00.000Z',
      });
    },
  );

  test.each<[string, () => Promise<string>]>([
    [
      'under another root',
      () => createLocalAppStore().signPayload(transaction),
    ],
    [
      'for another app',
      () => signPayload({ ...transaction, bundleId: 'app.other' }),
    ],
    [
      'for another product',
      () => signPayload({ ...transaction, productId: 'app.linecutter.tip' }),
    ],
    [
      "from Xcode's environment",
      () => signPayload({ ...transaction, environment: 'Xcode' }),
    ],
    ['without a signature', async () => JSON.stringify(transaction)],
    [
      'with an edited expiry',
      async () => {
        const [header, , signature] = (await signPayload(transaction)).split(
          '.',
        );
        const [, payload] = (
          await signPayload({ ...transaction, ...RENEWAL })
        ).split('.');
        return [header, payload, signature].join('.');
      },
    ],
  ])('a receipt %s is refused', async (_name, createToken) => {
    const { error } = await sendToken(buyer, await createToken());

    expect(error?.key).toBe('pro.errors.invalidReceipt');
    expect(await isPro(buyer)).toBe(false);
  });

  test("a trusted certificate without the App Store's marker cannot sign", async () => {
    const chain = createLocalAppStore({ hasSignerMarker: false });
    const appStore = createAppStore({
      ...APP,
      rootCertificate: chain.rootCertificate,
      checksRevocation: false,
    });

    await expect(
      appStore.verifyTransaction(await chain.signPayload(transaction)),
    ).rejects.toThrow('Invalid receipt');
  });

  test('a notification under another root changes nothing', async () => {
    await sendReceipt(buyer);

    const { status } = await sendNotification(
      REFUND,
      createLocalAppStore().signPayload,
    );

    expect(status).toBe(422);
    expect(await isPro(buyer)).toBe(true);
  });
});

describe('life cycle', () => {
  test('Pro ends at the expiry', async () => {
    await sendReceipt(buyer);

    server.clock.advanceTime(MONTH_MS);

    expect(await isPro(buyer)).toBe(false);
  });

  test('a renewal notification extends Pro', async () => {
    await sendReceipt(buyer);
    server.clock.advanceTime(MONTH_MS);

    await sendNotification(RENEWAL);

    expect(await isPro(buyer)).toBe(true);
  });

  test('a notification grants Pro when the app never sent the receipt', async () => {
    await sendNotification();

    expect(await isPro(buyer)).toBe(true);
  });

  test('a refund ends Pro at once', async () => {
    await sendReceipt(buyer);

    await sendNotification(REFUND);

    expect(await isPro(buyer)).toBe(false);
  });

  test('a receipt from before the refund does not bring Pro back', async () => {
    await sendNotification(REFUND);

    await sendReceipt(buyer);

    expect(await isPro(buyer)).toBe(false);
  });

  test("last month's refund leaves this month's renewal", async () => {
    await sendNotification(RENEWAL);

    await sendNotification({
      ...REFUND,
      signedDate: RENEWAL.signedDate + HOUR_MS,
    });

    expect(await isPro(buyer)).toBe(true);
  });
});

describe('one account for each purchase', () => {
  test('another account cannot use the receipt, even first', async () => {
    const other = await server.signUp();

    const { error } = await sendReceipt(other);

    expect(error?.key).toBe('pro.errors.otherAccount');
    expect(await isPro(other)).toBe(false);
  });

  test('of several accounts that claim an offer code at once, one gets Pro', async () => {
    const accounts = [buyer, await server.signUp(), await server.signUp()];

    await Promise.all(
      accounts.map(account =>
        sendReceipt(account, { appAccountToken: undefined }),
      ),
    );

    expect((await Promise.all(accounts.map(isPro))).sort()).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('subscribing again from another account moves the purchase', async () => {
    const other = await server.signUp();
    await sendReceipt(buyer);

    await sendReceipt(other, { ...RENEWAL, appAccountToken: other.userId });

    expect([await isPro(buyer), await isPro(other)]).toEqual([false, true]);
  });

  test("a deleted account's purchase can be restored to a new account", async () => {
    await sendReceipt(buyer);
    await deleteUser(server.context, buyer.userId);
    const newAccount = await server.signUp();

    await sendReceipt(newAccount);

    expect(await isPro(newAccount)).toBe(true);
  });
});

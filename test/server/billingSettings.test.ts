import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createBillingOptions } from '../../server/billing/options';
import { createLocalAppStore } from './localAppStore';

const directory = mkdtempSync(path.join(tmpdir(), 'linecutter-'));

afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name: string, content: string | Buffer) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

function createOptions(environment: Record<string, string>) {
  return createBillingOptions(environment, () => new Date());
}

test('without variables no store is set up', () => {
  expect(createOptions({})).toEqual({});
});

test("the App Store's variables set up a verifier that refuses unsigned receipts", async () => {
  const { appStore } = createOptions({
    APP_STORE_APP_ID: '720',
    APP_STORE_ROOT_CERTIFICATE_FILE: createFile(
      'root.cer',
      createLocalAppStore().rootCertificate,
    ),
  });

  await expect(appStore!.verifyTransaction('{}')).rejects.toThrow(
    'Invalid receipt',
  );
});

test("Play's variables accept a service account's JSON key", () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = {
    client_email: 'billing@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: 'https://example.com/token',
  };

  const { play } = createOptions({
    PLAY_SERVICE_ACCOUNT_FILE: createFile('key.json', JSON.stringify(key)),
    PLAY_NOTIFICATION_SENDER: 'pubsub@example.com',
    PLAY_NOTIFICATION_AUDIENCE: 'linecutter-billing',
  });

  expect(play).toBeDefined();
});

test('a file that is not a certificate is reported with its variable', () => {
  const environment = {
    APP_STORE_APP_ID: '720',
    APP_STORE_ROOT_CERTIFICATE_FILE: createFile('root.txt', 'text'),
  };

  expect(() => createOptions(environment)).toThrow(
    'APP_STORE_ROOT_CERTIFICATE_FILE',
  );
});

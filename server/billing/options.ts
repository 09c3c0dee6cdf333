import { createPrivateKey, X509Certificate } from 'node:crypto';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import { GOOGLE_KEY_SET_URL } from '../auth/googleProvider';
import {
  createFileVariableSchema,
  parseOptionalEnvironment,
} from '../environment';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';
import type { AppStore, PlayStore } from './stores';

const BUNDLE_ID = 'app.linecutter';
const PLAY_APPLICATION_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${BUNDLE_ID}`;

/** The stores' services that billing calls. Receipts of an absent store are refused. */
export interface BillingOptions {
  appStore?: AppStore;
  play?: PlayStore;
}

const serviceAccountSchema = z
  .object({
    client_email: z.string(),
    private_key: z.string(),
    token_uri: z.url(),
  })
  .transform(key => ({
    email: key.client_email,
    privateKey: createPrivateKey(key.private_key),
    tokenUrl: key.token_uri,
  }));

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileVariableSchema(
    'X.509 certificate',
    content => new X509Certificate(content).raw,
  ),
});

const playSchema = z.object({
  PLAY_SERVICE_ACCOUNT_FILE: createFileVariableSchema(
    'JSON service account key',
    content => serviceAccountSchema.parse(JSON.parse(content.toString())),
  ),
  PLAY_NOTIFICATION_SENDER: z.email(),
  PLAY_NOTIFICATION_AUDIENCE: z.string(),
});

/** Creates the stores whose variables are set. */
export function createBillingOptions(
  environment: NodeJS.ProcessEnv,
  now: () => Date,
): BillingOptions {
  const appStore = parseOptionalEnvironment(appStoreSchema, environment);
  const play = parseOptionalEnvironment(playSchema, environment);
  return {
    appStore:
      appStore &&
      createAppStore({
        rootCertificate: appStore.APP_STORE_ROOT_CERTIFICATE_FILE,
        bundleId: BUNDLE_ID,
        appAppleId: appStore.APP_STORE_APP_ID,
        checksRevocation: true,
      }),
    play:
      play &&
      createPlayStore({
        applicationUrl: PLAY_APPLICATION_URL,
        serviceAccount: play.PLAY_SERVICE_ACCOUNT_FILE,
        sender: {
          email: play.PLAY_NOTIFICATION_SENDER,
          audience: play.PLAY_NOTIFICATION_AUDIENCE,
          keySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
        },
        now,
      }),
  };
}

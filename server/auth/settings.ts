import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import {
  createFileVariableSchema,
  listVariableSchema,
  parseOptionalEnvironment,
} from '../environment';
import { APPLE_KEY_SET_URL, createAppleProvider } from './appleProvider';
import { createGoogleProvider, GOOGLE_KEY_SET_URL } from './googleProvider';
import type { IdentityProviders } from './identityProviders';

const appleSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileVariableSchema(
    'PEM private key',
    createPrivateKey,
  ),
});

const appleWebSchema = z.object({
  APPLE_SERVICES_ID: z.string(),
  APPLE_REDIRECT_URI: z.url({ protocol: /^https$/ }),
});

const googleSchema = z.object({ GOOGLE_CLIENT_IDS: listVariableSchema });

/** Creates the providers whose variables are set. */
export function createIdentityProviders(
  environment: NodeJS.ProcessEnv,
  now: () => Date,
): IdentityProviders {
  const apple = parseOptionalEnvironment(appleSchema, environment);
  const appleWeb = parseOptionalEnvironment(appleWebSchema, environment);
  const google = parseOptionalEnvironment(googleSchema, environment);
  return {
    apple:
      apple &&
      createAppleProvider({
        keySet: createRemoteJWKSet(new URL(APPLE_KEY_SET_URL)),
        clientIds: appleWeb
          ? [apple.APPLE_CLIENT_ID, appleWeb.APPLE_SERVICES_ID]
          : [apple.APPLE_CLIENT_ID],
        webClient: appleWeb && {
          servicesId: appleWeb.APPLE_SERVICES_ID,
          redirectUri: appleWeb.APPLE_REDIRECT_URI,
        },
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY_FILE,
        fetch,
        now,
      }),
    google:
      google &&
      createGoogleProvider({
        keySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
        clientIds: google.GOOGLE_CLIENT_IDS,
        now,
      }),
  };
}

import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emptyResponseSchema,
} from './common';
import { defineRoute } from './route';
import { userSchema } from './users';

const identityTokenSchema = createRequiredTextSchema(8192);

const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const createNonce = defineRoute({
  method: 'POST',
  path: '/auth/nonce',
  summary: 'Issue a single-use nonce for Sign in with Apple',
  isPublic: true,
  response: z.object({ nonce: z.string() }),
});

const appleCredentialSchema = z.object({
  identityToken: identityTokenSchema,
  /** The raw nonce; the identity token carries its SHA-256 in hexadecimal. */
  nonce: createRequiredTextSchema(200),
  /** Exchanged for the refresh token that account deletion revokes. */
  authorizationCode: createRequiredTextSchema(1000),
  /** Apple sends the name once, outside the identity token. */
  displayName: createTextSchema(200).optional(),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

export const signInWithApple = defineRoute({
  method: 'POST',
  path: '/auth/apple',
  summary: 'Exchange an Apple identity token for a session token',
  isPublic: true,
  body: appleCredentialSchema,
  response: signInResponseSchema,
});

const googleCredentialSchema = z.object({ identityToken: identityTokenSchema });
export type GoogleCredential = z.infer<typeof googleCredentialSchema>;

export const signInWithGoogle = defineRoute({
  method: 'POST',
  path: '/auth/google',
  summary: 'Exchange a Google identity token for a session token',
  isPublic: true,
  body: googleCredentialSchema,
  response: signInResponseSchema,
});

export const revokeToken = defineRoute({
  method: 'DELETE',
  path: '/auth/token',
  summary: "Revoke the caller's session token",
  response: emptyResponseSchema,
});

export interface AuthTables {
  authTokens: { tokenHash: string; userId: string; createdAt: string };
  authNonces: { nonce: string; expiresAt: string };
  appleGrants: { userId: string; clientId: string; refreshToken: string };
}

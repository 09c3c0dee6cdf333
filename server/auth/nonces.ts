import type { ServerContext } from '../context';
import { defineCronJob } from '../jobs/job';
import { createSignInRefusedError } from './identityProviders';
import { generateSecret } from './secrets';

const NONCE_LIFETIME_MS = 10 * 60_000;

export async function issueNonce({ db, now }: ServerContext): Promise<string> {
  const nonce = generateSecret();
  const expiresAt = new Date(now().getTime() + NONCE_LIFETIME_MS).toISOString();
  await db.insertInto('authNonces').values({ nonce, expiresAt }).execute();
  return nonce;
}

export async function consumeNonce(
  { db, now }: ServerContext,
  nonce: string,
): Promise<void> {
  const deletedRow = await db
    .deleteFrom('authNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', now().toISOString())
    .returning('nonce')
    .executeTakeFirst();
  if (!deletedRow) {
    throw createSignInRefusedError('nonce is unknown, expired or already used');
  }
}

export const deleteExpiredNoncesJob = defineCronJob(
  'deleteExpiredNonces',
  '0 * * * *',
  async ({ db, now }) => {
    await db
      .deleteFrom('authNonces')
      .where('expiresAt', '<=', now().toISOString())
      .execute();
  },
);

import { z } from 'zod';
import type { Database } from '../database/tables';
import { defineQueuedJob } from '../jobs/job';
import { requireProvider, type AppleGrant } from './identityProviders';

export async function saveAppleGrant(
  db: Database,
  userId: string,
  grant: AppleGrant,
): Promise<void> {
  await db
    .insertInto('appleGrants')
    .values({ userId, ...grant })
    .onConflict(conflict =>
      conflict.columns(['userId', 'clientId']).doUpdateSet(grant),
    )
    .execute();
}

/** A job, so that an outage at Apple neither blocks an account deletion nor skips the revocation. */
export const revokeAppleGrantJob = defineQueuedJob(
  'revokeAppleGrant',
  z.object({ clientId: z.string(), refreshToken: z.string() }),
  (grant, { identityProviders }) =>
    requireProvider(identityProviders, 'apple').revokeGrant(grant),
);

export async function enqueueAppleRevocations(
  db: Database,
  userId: string,
): Promise<void> {
  const grants = await db
    .selectFrom('appleGrants')
    .select(['clientId', 'refreshToken'])
    .where('userId', '=', userId)
    .execute();
  for (const grant of grants) {
    await revokeAppleGrantJob.enqueue(db, grant);
  }
}

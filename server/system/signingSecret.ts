import { generateSecret } from '../auth/secrets';
import type { Database } from '../database/tables';

/** The first process to start generates the secret; all others read it. */
export async function loadSigningSecret(db: Database): Promise<string> {
  const name = 'urlSigning';
  await db
    .insertInto('serverSecrets')
    .values({ name, value: generateSecret() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('serverSecrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}

import type { Database } from '../database/tables';
import { ApiError } from '../http/apiError';

export async function hasAcceptedTerms(
  db: Database,
  userId: string,
): Promise<boolean> {
  const acceptance = await db
    .selectFrom('termsAcceptances')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return acceptance !== undefined;
}

export async function requireAcceptedTerms(
  db: Database,
  userId: string,
): Promise<void> {
  if (!(await hasAcceptedTerms(db, userId))) {
    throw new ApiError(
      403,
      'feed.errors.termsRequired',
      'The community terms have not been accepted',
    );
  }
}

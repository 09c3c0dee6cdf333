import {
  sortByDistance,
  type BowSetup,
  type BowSetupDetails,
  type SightMark,
} from '../../src/archery/equipment';
import { EQUIPMENT_LIMITS } from '../../src/contract/equipment';
import type { Database, DatabaseTransaction } from '../database/tables';
import { ApiError, createNotFoundError } from '../http/apiError';
import { lockUser } from '../users/lockUser';

export async function listSetups(
  db: Database,
  userId: string,
): Promise<BowSetup[]> {
  const [setups, marks] = await Promise.all([
    db
      .selectFrom('bowSetups')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('name')
      .execute(),
    db
      .selectFrom('sightMarks')
      .selectAll()
      .where('userId', '=', userId)
      .execute(),
  ]);
  return setups.map(setup => ({
    ...setup,
    sightMarks: sortByDistance(marks.filter(mark => mark.setupId === setup.id)),
  }));
}

export async function saveSetup(
  transaction: DatabaseTransaction,
  userId: string,
  id: string,
  details: BowSetupDetails,
): Promise<void> {
  // The lock keeps concurrent inserts from passing the limit together.
  await lockUser(transaction, userId);
  await transaction
    .insertInto('bowSetups')
    .values({ ...details, userId, id })
    .onConflict(conflict =>
      conflict.columns(['userId', 'id']).doUpdateSet(details),
    )
    .execute();
  const setups = await transaction
    .selectFrom('bowSetups')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  const maximum = EQUIPMENT_LIMITS.maxSetups;
  if (setups.length > maximum) {
    throw new ApiError(
      409,
      'equipment.errors.tooManySetups',
      `An account holds at most ${maximum} set-ups`,
      { values: { maximum } },
    );
  }
}

export async function saveSightMark(
  transaction: DatabaseTransaction,
  userId: string,
  setupId: string,
  mark: SightMark,
): Promise<void> {
  await transaction
    .selectFrom('bowSetups')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', setupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Set-up'));
  await transaction
    .insertInto('sightMarks')
    .values({ ...mark, userId, setupId })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'setupId', 'distance', 'unit'])
        .doUpdateSet({ reading: mark.reading }),
    )
    .execute();
  const marks = await transaction
    .selectFrom('sightMarks')
    .select('distance')
    .where('userId', '=', userId)
    .where('setupId', '=', setupId)
    .execute();
  const maximum = EQUIPMENT_LIMITS.maxSightMarks;
  if (marks.length > maximum) {
    throw new ApiError(
      409,
      'equipment.errors.tooManyMarks',
      `A set-up holds at most ${maximum} sight marks`,
      { values: { maximum } },
    );
  }
}

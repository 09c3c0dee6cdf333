import type { Session } from '../../archery/session';
import { mapIdToAccount } from '../accountIds';
import type { Backup, TrainingData } from './backupFormat';

/** The account that a backup is restored into. */
export interface RestoreTarget {
  userId: string;
  hasSession(id: string): boolean;
  hasBowSetup(id: string): boolean;
  getCounterTotal(date: string): number;
}

/** Cards from another account become imports, so that one card is never ranked twice. */
function moveSession(
  session: Session,
  sourceUserId: string,
  targetUserId: string,
): Session {
  const { id, origin, guest } = session;
  const mapId = (sourceId: string): string =>
    mapIdToAccount(sourceId, sourceUserId, targetUserId);
  return {
    ...session,
    id: mapId(id),
    origin: origin === 'scored' || origin === 'competition' ? 'import' : origin,
    guest: guest && { ...guest, hostSessionId: mapId(guest.hostSessionId) },
  };
}

/** The part of `backup` that `target` lacks. What the account has may be newer, so it is never replaced. */
export function planRestore(
  backup: Backup,
  target: RestoreTarget,
): TrainingData {
  const sessions =
    backup.userId === target.userId
      ? backup.sessions
      : backup.sessions.map(session =>
          moveSession(session, backup.userId, target.userId),
        );
  return {
    sessions: sessions.filter(({ id }) => !target.hasSession(id)),
    bowSetups: backup.bowSetups.filter(({ id }) => !target.hasBowSetup(id)),
    counterDays: backup.counterDays.filter(
      ({ date, arrowCount }) => arrowCount > target.getCounterTotal(date),
    ),
  };
}

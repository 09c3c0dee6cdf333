import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../archery/session';
import { useServices } from '../../services/services';
import type {
  ConflictChoice,
  SessionRepository,
} from '../../sync/sessionRepository';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { useSessionQuery } from '../useSessionQuery';

export interface SessionVersion {
  /** Null if that device deleted the session. */
  session: Session | null;
  deviceName: string;
  updatedAt: string;
}

interface ConflictFlow {
  /** Undefined while loading; null if there is no conflict. */
  versions:
    { local: SessionVersion; remote: SessionVersion } | null | undefined;
  keepVersion(choice: ConflictChoice): Promise<void>;
}

export function useConflict(sessionId: string): ConflictFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { sessions } = useAccount();
  const requestConfirmation = useConfirmation();

  const readVersions = useCallback(
    async ({ records }: SessionRepository) => {
      const remote = await records.conflicts.read(sessionId);
      const write = await records.pendingWrites.read(sessionId);
      if (!remote || !write) {
        return null;
      }
      const session = await records.sessions.read(sessionId);
      return {
        remote,
        local: {
          session,
          deviceName: await device.getName(),
          updatedAt: write.editedAt,
        },
      };
    },
    [sessionId, device],
  );

  async function keepVersion(choice: ConflictChoice): Promise<void> {
    const isConfirmed =
      choice === 'both' ||
      (await requestConfirmation({
        title: t('sync.conflict.confirmTitle'),
        message: t('sync.conflict.confirmMessage'),
        confirmLabel: t('sync.conflict.confirm'),
      }));
    if (isConfirmed) {
      navigation.goBack();
      await sessions.resolveConflict(sessionId, choice);
    }
  }

  return { versions: useSessionQuery(readVersions), keepVersion };
}

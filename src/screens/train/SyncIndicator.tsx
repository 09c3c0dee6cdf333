import { CloudAlert, CloudUpload } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncState } from '../../hooks/useSession';
import { useTheme } from '../../theme';

/** A cloud on a session that the server does not have in its current form. */
export function SyncIndicator({
  sessionId,
}: {
  sessionId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const syncState = useSyncState(sessionId);
  if (syncState === 'synced') {
    return null;
  }
  const isProblem = syncState === 'conflict' || syncState === 'rejected';
  return (
    <View
      testID="sync-indicator"
      accessible
      role="img"
      aria-label={t(`sync.states.${syncState}`)}
    >
      {isProblem ? (
        <CloudAlert size={20} color={colors.warning} />
      ) : (
        <CloudUpload size={20} color={colors.muted} />
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { CloudCheck, CloudUpload, RefreshCw, Trash2 } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncCounts } from '../../hooks/account/useSyncCounts';
import { useSyncProblems } from '../../hooks/account/useSyncProblems';
import { getSessionTitle } from '../../i18n/archeryLabels';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const { scheduler } = useAccount();
  const { refreshing, onRefresh } = usePullToRefresh(() => scheduler.runAll());
  const { unsyncedCount, problemCount } = useSyncCounts();
  const problems = useSyncProblems();
  const waitingCount = unsyncedCount - problemCount;

  return (
    <Screen
      title={t('sync.title')}
      subtitle={isOnline ? undefined : t('common.offlineTitle')}
      footer={
        <Button
          label={t('sync.syncNow')}
          disabled={!isOnline}
          isLoading={refreshing}
          onPress={onRefresh}
        />
      }
    >
      {problems.sessionProblems.map(({ id, session, rejection }) => {
        const title = session
          ? getSessionTitle(t, session)
          : t('sync.conflict.deleted');
        return rejection ? (
          <ListRow
            key={id}
            title={title}
            subtitle={getErrorText(rejection)}
            trailing={
              <IconButton
                icon={RefreshCw}
                label={t('common.retry')}
                onPress={() => problems.retrySession(id)}
              />
            }
          />
        ) : (
          <ListRow
            key={id}
            title={title}
            subtitle={t('sync.states.conflict')}
            onPress={() => navigation.navigate('Conflict', { sessionId: id })}
          />
        );
      })}
      {problems.rejectedWrites.map(({ id, labelKey, rejection }) => (
        <ListRow
          key={id}
          title={t(labelKey)}
          subtitle={getErrorText(rejection)}
          trailing={
            <>
              <IconButton
                icon={RefreshCw}
                label={t('common.retry')}
                onPress={() => problems.retryWrite(id)}
              />
              <IconButton
                icon={Trash2}
                tone="error"
                label={t('common.discard')}
                onPress={() => problems.discardWrite(id)}
              />
            </>
          }
        />
      ))}
      {waitingCount > 0 && (
        <EmptyState
          icon={CloudUpload}
          title={t('sync.waiting', { count: waitingCount })}
          message={t('sync.waitingMessage')}
        />
      )}
      {unsyncedCount === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.upToDate')}
          message={t('sync.upToDateMessage')}
        />
      )}
    </Screen>
  );
}

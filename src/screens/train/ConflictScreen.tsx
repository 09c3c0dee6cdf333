import type { StaticScreenProps } from '@react-navigation/native';
import { CloudCheck } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeTotals } from '../../archery/totals';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Columns } from '../../components/Row';
import { ScoreSheet } from '../../components/scoring/ScoreSheet';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import {
  useConflict,
  type SessionVersion,
} from '../../hooks/train/useConflict';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles, RADII } from '../../theme';

const SIDES = ['local', 'remote'] as const;
type Side = (typeof SIDES)[number];

interface VersionOptionProps {
  side: Side;
  version: SessionVersion;
  isSelected: boolean;
  onPress(): void;
}

function VersionOption({
  side,
  version,
  isSelected,
  onPress,
}: VersionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const totals = version.session && computeTotals(version.session);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText variant="caption" tone="muted">
        {t(`sync.conflict.${side}`)}
      </AppText>
      <AppText variant="label">{version.deviceName}</AppText>
      {totals && <AppText variant="display">{totals.total}</AppText>}
      <AppText tone={totals ? 'text' : 'error'}>
        {totals
          ? t('archery.arrowCount', { count: totals.arrowCount })
          : t('sync.conflict.deleted')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatDateTime(version.updatedAt)}
      </AppText>
    </Touchable>
  );
}

export function ConflictScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { versions, keepVersion } = useConflict(route.params.sessionId);
  const [selectedSide, setSelectedSide] = useState<Side>('local');

  if (!versions) {
    return (
      <Screen title={t('sync.conflict.title')}>
        {versions === null ? (
          <EmptyState icon={CloudCheck} title={t('sync.conflict.resolved')} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { session } = versions[selectedSide];
  return (
    <Screen
      title={t('sync.conflict.title')}
      footer={
        <>
          {versions.local.session && versions.remote.session && (
            <Button
              variant="secondary"
              label={t('sync.conflict.keepBoth')}
              onPress={() => keepVersion('both')}
            />
          )}
          <Button
            label={t('sync.conflict.keepSelected')}
            onPress={() => keepVersion(selectedSide)}
          />
        </>
      }
    >
      <AppText tone="muted">{t('sync.conflict.message')}</AppText>
      <Columns>
        {SIDES.map(side => (
          <VersionOption
            key={side}
            side={side}
            version={versions[side]}
            isSelected={side === selectedSide}
            onPress={() => setSelectedSide(side)}
          />
        ))}
      </Columns>
      {session && (
        <Card>
          {session.notes !== '' && <AppText>{session.notes}</AppText>}
          <ScoreSheet session={session} />
        </Card>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      gap: 2,
      padding: 12,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.link },
  }),
);

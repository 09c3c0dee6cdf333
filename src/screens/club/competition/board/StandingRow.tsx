import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSlot } from '../../../../archery/competition/draw';
import type { Standing } from '../../../../archery/competition/standings';
import { AppText } from '../../../../components/AppText';
import { UNKNOWN_VALUE } from '../../../../components/Figure';
import { Touchable } from '../../../../components/Touchable';
import type { Entry } from '../../../../contract/competitions';
import { useAccount } from '../../../../hooks/useAccount';
import { joinDetails } from '../../../../i18n/archeryLabels';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { createThemedStyles, RADII } from '../../../../theme';

interface Props extends Standing<Entry> {
  competitionId: string;
  tieBreakLabel: string;
}

export const StandingRow = memo(function StandingRow({
  competitionId,
  entry,
  rank,
  isRankShared,
  tieBreakLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { result, status } = entry;

  return (
    <Touchable
      testID="standing"
      onPress={() =>
        navigation.navigate('CompetitionCard', {
          competitionId,
          entryId: entry.id,
        })
      }
      style={[styles.row, entry.userId === userId && styles.ownRow]}
    >
      <AppText
        variant="heading"
        tone={rank === 1 ? 'warning' : 'muted'}
        style={styles.rank}
      >
        {isRankShared
          ? t('competition.board.sharedRank', { rank })
          : (rank ?? UNKNOWN_VALUE)}
      </AppText>
      <View style={styles.archer}>
        <AppText variant="label" numberOfLines={2}>
          {getPersonName(t, entry.name)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            formatSlot(entry.slotIndex),
            rank !== null && tieBreakLabel,
            status !== 'active' && t(`competition.entryStatuses.${status}`),
          )}
        </AppText>
        {result.disputeCount > 0 && (
          <AppText variant="caption" tone="warning">
            {t('competition.board.disputedArrows', {
              count: result.disputeCount,
            })}
          </AppText>
        )}
      </View>
      {rank !== null && (
        <View style={styles.score}>
          <AppText variant="title">{result.total}</AppText>
          <AppText variant="caption" tone="muted">
            {t('archery.arrowCount', { count: result.arrowCount })}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: 62,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 6,
      paddingRight: 14,
      paddingVertical: 8,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    ownRow: { borderColor: colors.action },
    rank: { minWidth: 34, textAlign: 'center' },
    archer: { flex: 1, gap: 1 },
    score: { alignItems: 'flex-end' },
  }),
);

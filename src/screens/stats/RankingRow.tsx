import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { PersonLink } from '../../components/people/PersonRow';
import type { RankingEntry } from '../../contract/rankings';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/archeryLabels';

const PODIUM_SIZE = 3;

export function RankedScore({ entry }: { entry: RankingEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Figure
      value={String(entry.bestScore)}
      label={t('stats.rankings.percentage', {
        value: formatNumber(entry.percentage, 1),
      })}
      alignment="flex-end"
    />
  );
}

export function RankingRow({ entry }: { entry: RankingEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const isOwn = entry.person.id === useAccount().userId;
  return (
    <Card testID="ranking-row" isHighlighted={isOwn} style={styles.row}>
      <AppText
        variant="heading"
        tone={entry.rank <= PODIUM_SIZE ? 'warning' : 'muted'}
        style={styles.rank}
      >
        {entry.rank}
      </AppText>
      <PersonLink
        person={entry.person}
        subtitle={joinDetails(
          t(`common.bows.${entry.bowType}`),
          formatRelativeDay(entry.shotDate),
        )}
      />
      <RankedScore entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingLeft: 6,
  },
  rank: { minWidth: 24, textAlign: 'center' },
});

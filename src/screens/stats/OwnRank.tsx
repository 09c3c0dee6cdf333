import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { getVisibleData } from '../../components/QueryView';
import { getOwnRank, type RankingFilter } from '../../contract/rankings';
import { useUser } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { RankedScore } from './RankingRow';

interface Props {
  roundCode: string;
  filter: RankingFilter;
}

/** Empty until it has loaded; the list above it shows the loading and error states. */
export function OwnRank({ roundCode, filter }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isPrivate } = useUser().user;
  const data = getVisibleData(
    useApiQuery(getOwnRank, { params: { roundCode }, query: filter }),
  );
  if (!data) {
    return null;
  }
  if (!data.entry) {
    return <Banner message={t('stats.rankings.unranked')} />;
  }
  const { rank, archerCount } = data.entry;
  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading">
          {t('stats.rankings.ownPlace', { rank, total: archerCount })}
        </AppText>
        {isPrivate && filter.scope === 'everyone' && (
          <AppText variant="caption" tone="muted">
            {t('stats.rankings.unlisted')}
          </AppText>
        )}
      </View>
      <RankedScore entry={data.entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1 },
});

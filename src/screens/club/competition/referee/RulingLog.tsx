import { ArrowRight, ScrollText } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSameScore } from '../../../../archery/competition/card';
import { faceByCode } from '../../../../archery/faces';
import { getScoreKey } from '../../../../archery/scoring';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { Row } from '../../../../components/Row';
import { TitleBlock } from '../../../../components/TitleBlock';
import { ScoreDisc } from '../../../../components/scoring/ScoreDisc';
import {
  listRulings,
  type Ruling,
} from '../../../../contract/competitionCards';
import { affectsRulings } from '../../../../hooks/competition/refereeing';
import { useLiveRefetch } from '../../../../hooks/competition/useLiveView';
import { usePagedQuery } from '../../../../hooks/useApiQuery';
import { useFormat } from '../../../../hooks/useFormat';
import { joinDetails, translateLabel } from '../../../../i18n/archeryLabels';
import {
  getArcherLabel,
  getArrowLabel,
  getMatchTitle,
  getPersonName,
} from '../../../../i18n/competitionLabels';
import { useTheme } from '../../../../theme';

const DISC_SIZE = 34;

function RulingOutcome({ ruling }: { ruling: Ruling }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const face = faceByCode(ruling.faceCode);
  const oldKey = getScoreKey(face, ruling.oldScore);
  const newKey = getScoreKey(face, ruling.newScore);
  if (isSameScore(oldKey, newKey)) {
    return (
      <Row accessible>
        <Badge tone="success" label={t('competition.rulings.approved')} />
        <ScoreDisc scoreKey={newKey} size={DISC_SIZE} />
      </Row>
    );
  }
  const label = t('competition.rulings.changed', {
    oldScore: translateLabel(t, oldKey),
    newScore: translateLabel(t, newKey),
  });
  return (
    <Row accessible role="img" aria-label={label} style={styles.change}>
      <ScoreDisc scoreKey={oldKey} size={DISC_SIZE} />
      <ArrowRight size={18} color={colors.muted} />
      <ScoreDisc scoreKey={newKey} size={DISC_SIZE} />
    </Row>
  );
}

function RulingCard({ ruling }: { ruling: Ruling }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Card testID="ruling" style={styles.card}>
      <Row>
        <TitleBlock
          title={getArcherLabel(t, ruling)}
          subtitle={joinDetails(
            ruling.matchNumber !== null && getMatchTitle(t, ruling.matchNumber),
            getArrowLabel(t, ruling),
          )}
        />
        <RulingOutcome ruling={ruling} />
      </Row>
      <AppText>{ruling.reason}</AppText>
      <AppText variant="caption" tone="muted">
        {joinDetails(
          t('competition.rulings.referee', {
            name: getPersonName(t, ruling.refereeName),
          }),
          formatDateTime(ruling.createdAt),
        )}
      </AppText>
    </Card>
  );
}

export function RulingLog({
  competitionId,
}: {
  competitionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listRulings, {
    params: { competitionId },
    query: {},
  });
  useLiveRefetch(competitionId, listRulings, affectsRulings);
  return (
    <PagedList
      query={query}
      keyExtractor={ruling => ruling.id}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('competition.rulings.emptyLogTitle')}
          message={t('competition.rulings.emptyLogMessage')}
        />
      }
      renderItem={({ item }) => <RulingCard ruling={item} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  change: { gap: 4 },
});

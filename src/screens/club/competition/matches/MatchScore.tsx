import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  isArcher,
  type BracketMatch,
  type Competitor,
} from '../../../../archery/competition/bracket';
import { SIDES } from '../../../../archery/competition/match';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Row } from '../../../../components/Row';
import type { BracketDetail } from '../../../../contract/competitionBrackets';
import { getPersonName } from '../../../../i18n/competitionLabels';

export interface MatchProps {
  bracket: BracketDetail;
  match: BracketMatch;
}

export function getArcherName(
  t: TFunction,
  { archers }: BracketDetail,
  entryId: string,
): string {
  return getPersonName(t, archers.find(({ id }) => id === entryId)?.name);
}

export function getCompetitorName(
  t: TFunction,
  bracket: BracketDetail,
  competitor: Competitor,
): string {
  return isArcher(competitor)
    ? getArcherName(t, bracket, competitor.entryId)
    : t(`competition.match.${competitor}`);
}

/** Both competitors with their seeds and points. */
export function MatchScore({ bracket, match }: MatchProps): ReactElement {
  const { t } = useTranslation();
  const { competitors, result, winnerSide } = match;
  return (
    <Card testID="match-score" style={styles.card}>
      {SIDES.map(side => {
        const competitor = competitors[side];
        const isInContention =
          isArcher(competitor) && (winnerSide ?? side) === side;
        const tone = isInContention ? 'text' : 'muted';
        return (
          <Row key={side} style={styles.competitor}>
            <AppText variant="caption" tone="muted" style={styles.seed}>
              {isArcher(competitor) && competitor.seed}
            </AppText>
            <AppText
              variant="label"
              tone={tone}
              numberOfLines={1}
              style={styles.name}
            >
              {getCompetitorName(t, bracket, competitor)}
            </AppText>
            {result && winnerSide === side && (
              <Badge tone="success" label={t('competition.match.winner')} />
            )}
            {result && (
              <AppText variant="title" tone={tone}>
                {result.points[side]}
              </AppText>
            )}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 8 },
  competitor: { minHeight: 30 },
  seed: { minWidth: 18 },
  name: { flex: 1 },
});

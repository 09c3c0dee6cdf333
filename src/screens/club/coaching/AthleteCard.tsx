import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeScoreChange } from '../../../archery/club/scoreTrend';
import { roundByCode } from '../../../archery/rounds';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import type { SquadAthlete } from '../../../contract/clubCoaching';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { Figures, type Figure } from '../Figures';

const UNKNOWN_VALUE = '–';

interface Props {
  clubId: string;
  athlete: SquadAthlete;
}

function formatTrend(recentScores: number[]): Omit<Figure, 'label'> {
  const change = computeScoreChange(recentScores);
  if (change === null) {
    return { value: UNKNOWN_VALUE };
  }
  const points = Math.round(Math.abs(change));
  if (points === 0) {
    return { value: '0' };
  }
  return change > 0
    ? { value: `+${points}`, tone: 'success' }
    : { value: `−${points}`, tone: 'error' };
}

export function AthleteCard({
  clubId,
  athlete: { id, userId, name, attendance, arrowCount, mainRound },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { presentCount, markedCount } = attendance;
  const roundName = mainRound
    ? roundByCode(mainRound.roundCode).name
    : t('club.squad.noRounds');

  function openAthlete(): void {
    if (userId === null) {
      navigation.navigate('ClubMember', { clubId, memberId: id });
    } else {
      navigation.navigate('Person', { userId });
    }
  }

  return (
    <Touchable onPress={openAthlete}>
      <Card>
        <Row style={styles.identity}>
          <Avatar name={name} />
          <View style={styles.description}>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" tone="muted">
              {userId === null ? t('club.noAccount') : roundName}
            </AppText>
          </View>
          <ChevronRight size={20} color={colors.muted} />
        </Row>
        <Figures
          figures={[
            {
              label: t('club.squad.attendance'),
              value:
                markedCount > 0
                  ? `${presentCount}/${markedCount}`
                  : UNKNOWN_VALUE,
            },
            {
              label: t('club.squad.arrows'),
              value: userId === null ? UNKNOWN_VALUE : formatNumber(arrowCount),
            },
            {
              label: t('club.squad.best'),
              value: String(mainRound?.bestScore ?? UNKNOWN_VALUE),
            },
            {
              label: t('club.squad.trend'),
              ...formatTrend(mainRound?.recentScores ?? []),
            },
          ]}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 12 },
  description: { flex: 1, gap: 1 },
});

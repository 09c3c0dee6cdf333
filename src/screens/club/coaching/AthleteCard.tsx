import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeScoreChange } from '../../../archery/club/scoreTrend';
import { roundByCode } from '../../../archery/rounds';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import {
  Figure,
  UNKNOWN_VALUE,
  type FigureProps,
} from '../../../components/Figure';
import { FigureRow } from '../../../components/FigureRow';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { TitleBlock } from '../../../components/TitleBlock';
import { Touchable } from '../../../components/Touchable';
import type { SquadAthlete } from '../../../contract/clubCoaching';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';

interface Props {
  clubId: string;
  athlete: SquadAthlete;
}

function formatTrend(recentScores: number[]): Omit<FigureProps, 'label'> {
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

  const attendanceFigure = {
    label: t('club.squad.attendance'),
    value: markedCount > 0 ? `${presentCount}/${markedCount}` : UNKNOWN_VALUE,
  };

  if (userId === null) {
    return (
      <ListRow
        title={name}
        subtitle={t('club.noAccount')}
        leading={<Avatar name={name} />}
        trailing={<Figure alignment="center" {...attendanceFigure} />}
        onPress={() =>
          navigation.navigate('ClubMember', { clubId, memberId: id })
        }
      />
    );
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('PersonSessions', { userId })}
    >
      <Card>
        <Row style={styles.identity}>
          <Avatar name={name} />
          <TitleBlock title={name} subtitle={roundName} />
          <ChevronRight size={20} color={colors.muted} />
        </Row>
        <FigureRow
          figures={[
            attendanceFigure,
            {
              label: t('club.squad.arrows'),
              value: formatNumber(arrowCount),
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
});

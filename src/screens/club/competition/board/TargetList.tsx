import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  computeTargetProgress,
  type TargetProgress,
} from '../../../../archery/competition/draw';
import { countRoundEnds } from '../../../../archery/competition/entry';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { List } from '../../../../components/List';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Row } from '../../../../components/Row';
import { Touchable } from '../../../../components/Touchable';
import type { Board, Entry } from '../../../../contract/competitions';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { MIN_TOUCH_SIZE } from '../../../../theme';
import { SlotTag } from '../SlotTag';

function TargetCard({
  board,
  target,
}: {
  board: Board;
  target: TargetProgress<Entry>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plannedEndCount = countRoundEnds(board.roundCode);
  const title = t('competition.targets.name', { number: target.targetNumber });
  const isBehind = target.endsBehind > 0;

  return (
    <Card testID="target" style={styles.card}>
      <Row>
        <AppText variant="heading" style={styles.fill}>
          {title}
        </AppText>
        {isBehind && (
          <Badge
            tone="warning"
            label={t('competition.targets.behind', {
              count: target.endsBehind,
            })}
          />
        )}
      </Row>
      <ProgressBar
        label={title}
        fraction={(target.endCount ?? 0) / plannedEndCount}
        tone={isBehind ? 'warning' : 'link'}
      />
      <View>
        {target.entries.map(entry => (
          <Touchable
            key={entry.id}
            onPress={() =>
              navigation.navigate('CompetitionCard', {
                competitionId: board.id,
                entryId: entry.id,
              })
            }
            style={styles.archer}
          >
            <SlotTag slotIndex={entry.slotIndex} />
            <AppText numberOfLines={1} style={styles.fill}>
              {getPersonName(t, entry.name)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {entry.status === 'active'
                ? t('competition.targets.endsScored', {
                    scored: entry.result.endCount,
                    total: plannedEndCount,
                  })
                : t(`competition.entryStatuses.${entry.status}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

/** The targets that are furthest behind come first. */
export function TargetList({ board }: { board: Board }): ReactElement {
  const targets = computeTargetProgress(board.entries).sort(
    (first, second) => second.endsBehind - first.endsBehind,
  );
  return (
    <List
      data={targets}
      keyExtractor={target => String(target.targetNumber)}
      renderItem={({ item }) => <TargetCard board={board} target={item} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  fill: { flex: 1 },
  archer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});

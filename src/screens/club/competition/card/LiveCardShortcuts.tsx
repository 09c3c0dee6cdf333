import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatSlot } from '../../../../archery/competition/draw';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Row } from '../../../../components/Row';
import type { Competition, Entry } from '../../../../contract/competitions';
import { useAccount } from '../../../../hooks/useAccount';
import { findStoredTarget } from '../../../../stores/competitionCardStore';
import { StatusBadge } from '../StatusBadge';

function LiveCardShortcut({
  competition,
  entry,
}: {
  competition: Competition;
  entry: Entry;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const competitionId = competition.id;
  return (
    <Card isHighlighted>
      <Row>
        <AppText variant="figure" numberOfLines={2} style={styles.name}>
          {competition.name}
        </AppText>
        <StatusBadge status={competition.status} />
      </Row>
      <Row style={styles.actions}>
        <Button
          style={styles.action}
          variant="secondary"
          label={t('competition.views.leaderboard')}
          onPress={() => navigation.navigate('Competition', { competitionId })}
        />
        <Button
          style={styles.action}
          label={t('competition.card.own', {
            slot: formatSlot(entry.slotIndex),
          })}
          onPress={() =>
            navigation.navigate('CompetitionCard', {
              competitionId,
              entryId: entry.id,
            })
          }
        />
      </Row>
    </Card>
  );
}

/** Leads to the user's card in each live competition, also offline. */
export function LiveCardShortcuts(): ReactElement {
  const { competitionCards, userId } = useAccount();
  const targets = useStore(competitionCards, state => state.targets);
  useFocusEffect(
    useCallback(() => {
      void competitionCards.getState().refreshOwnTargets();
    }, [competitionCards]),
  );

  return (
    <>
      {Object.values(targets).flatMap(target =>
        target.cards
          .filter(
            card =>
              card.userId === userId &&
              findStoredTarget({ targets }, card.id) === target,
          )
          .map(card => (
            <LiveCardShortcut
              key={card.id}
              competition={target.competition}
              entry={card}
            />
          )),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});

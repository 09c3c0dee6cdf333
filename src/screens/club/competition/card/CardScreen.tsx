import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Flag } from '../../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countRoundEnds } from '../../../../archery/competition/entry';
import { getOpenEnd, type OpenEnd } from '../../../../archery/sessionProgress';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { TotalsBar } from '../../../../components/scoring/TotalsBar';
import { Screen } from '../../../../components/Screen';
import { useScreenSize } from '../../../../components/useScreenSize';
import type { Competition } from '../../../../contract/competitions';
import { useCardScoring } from '../../../../hooks/competition/useCardScoring';
import {
  useTargetCards,
  type LocalTarget,
} from '../../../../hooks/competition/useTargetCards';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { getDistanceLabel, joinDetails } from '../../../../i18n/archeryLabels';
import { getArcherLabel } from '../../../../i18n/competitionLabels';
import type { LocalCard } from '../../../../stores/localCard';
import { ArrowInput } from '../../../train/scoring/ArrowInput';
import { ConfirmedEnds } from '../../../train/scoring/ConfirmedEnds';
import { EntryActions } from '../../../train/scoring/EntryActions';
import { RejectionBanner } from '../RejectionBanner';
import { MissingScreen, ScreenLoader } from '../ScreenLoader';
import { TargetTabs } from './TargetTabs';

interface ScorecardProps {
  target: LocalTarget;
  card: LocalCard;
  isStale: boolean;
  onSelect(entryId: string): void;
}

function getProgressLabel(
  t: TFunction,
  competition: Competition,
  { endNumber, stage }: OpenEnd,
): string {
  return joinDetails(
    t('train.scoring.endOf', {
      number: endNumber,
      total: countRoundEnds(competition.roundCode),
    }),
    stage.distance !== null && getDistanceLabel(t, stage),
  );
}

function getReadOnlyReason(
  t: TFunction,
  { status, roundCode }: Competition,
  card: LocalCard,
): string {
  if (card.status !== 'active') {
    return t(`competition.entryStatuses.${card.status}`);
  }
  if (status !== 'live') {
    return t(`competition.errors.status.${status}`);
  }
  return t(
    card.ends.length < countRoundEnds(roundCode)
      ? 'competition.card.readOnly'
      : 'competition.card.complete',
  );
}

function Scorecard({
  target,
  card,
  isStale,
  onSelect,
}: ScorecardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useScreenSize();
  const { competition } = target;
  const { session, entry } = useCardScoring(competition, card);
  const openEnd = getOpenEnd(session);

  return (
    <Screen
      title={getArcherLabel(t, card)}
      subtitle={joinDetails(
        openEnd ? getProgressLabel(t, competition, openEnd) : competition.name,
        isStale && t('competition.card.offline'),
        card.unsentEndCount > 0 &&
          t('competition.card.unsentEnds', { count: card.unsentEndCount }),
      )}
      actions={
        <IconButton
          icon={Flag}
          label={t('competition.rulings.title')}
          disabled={card.ends.length === 0}
          onPress={() =>
            navigation.navigate('CompetitionArrows', {
              competitionId: competition.id,
              entryId: card.id,
            })
          }
        />
      }
      isScrollable={false}
      footer={
        openEnd ? (
          <EntryActions session={session} openEnd={openEnd} entry={entry} />
        ) : (
          <AppText variant="caption" tone="muted">
            {getReadOnlyReason(t, competition, card)}
          </AppText>
        )
      }
    >
      <RejectionBanner competitionId={competition.id} />
      <TargetTabs target={target} session={session} onSelect={onSelect} />
      {/* On a short screen the keypad needs the room, and the tabs show the total. */}
      {!(openEnd && isShort) && <TotalsBar session={session} />}
      {openEnd ? (
        <ArrowInput session={session} openEnd={openEnd} entry={entry} />
      ) : (
        <ConfirmedEnds session={session} />
      )}
    </Screen>
  );
}

/** The cards of one target, starting with that of `entryId`. */
export function CardScreen({
  route: { params },
}: StaticScreenProps<{
  competitionId: string;
  entryId: string;
}>): ReactElement {
  const query = useTargetCards(params.competitionId, params.entryId);
  const isOnline = useIsOnline();
  const [selectedId, selectCard] = useState(params.entryId);
  useKeepAwake();

  return (
    <ScreenLoader query={query}>
      {target => {
        const card =
          target.cards.find(({ id }) => id === selectedId) ??
          target.cards.find(({ id }) => id === params.entryId);
        return card ? (
          <Scorecard
            key={card.id}
            target={target}
            card={card}
            isStale={!isOnline || query.error !== null}
            onSelect={selectCard}
          />
        ) : (
          <MissingScreen />
        );
      }}
    </ScreenLoader>
  );
}

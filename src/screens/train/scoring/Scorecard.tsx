import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import {
  canAddEnd,
  getOpenEnd,
  isCourseSession,
  type OpenEnd,
} from '../../../archery/sessionProgress';
import { countPlannedEnds } from '../../../archery/stages';
import { Button } from '../../../components/Button';
import { PickerSheet } from '../../../components/PickerSheet';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useScreenSize } from '../../../components/useScreenSize';
import { useStageSightMark } from '../../../hooks/analysis/useStageSightMark';
import { useArrowEntry } from '../../../hooks/train/useArrowEntry';
import { useFinishSession } from '../../../hooks/train/useFinishSession';
import type { ScoringGroup } from '../../../hooks/train/useScoringGroup';
import {
  getDistanceLabel,
  getSessionTitle,
  joinDetails,
} from '../../../i18n/archeryLabels';
import { GroupTotals } from '../guests/GroupTotals';
import { TimerButton } from '../timer/TimerButton';
import { ArrowInput } from './ArrowInput';
import { ConfirmedEnds } from './ConfirmedEnds';
import { EntryActions } from './EntryActions';
import { ScoringMenu } from './ScoringMenu';

function getProgressLabel(
  t: TFunction,
  session: Session,
  openEnd: OpenEnd | null,
  includesFaceSize: boolean,
): string {
  if (!openEnd) {
    return t('train.scoring.complete');
  }
  const { end, endNumber, stage, face } = openEnd;
  const position = {
    number: endNumber,
    total: countPlannedEnds(session.stages),
  };
  const positionLabel = t(
    isCourseSession(session) ? 'train.scoring.targetOf' : 'train.scoring.endOf',
    position,
  );
  return joinDetails(
    end.isSighter ? t('archery.sighters') : positionLabel,
    stage.distance !== null && getDistanceLabel(t, stage),
    includesFaceSize &&
      face.description.sizeCm !== null &&
      t('archery.units.cm', { value: face.description.sizeCm }),
  );
}

interface Props {
  session: Session;
  group: ScoringGroup;
}

/** One archer's card while it is being shot. */
export function Scorecard({ session, group }: Props): ReactElement {
  const { t } = useTranslation();
  const entry = useArrowEntry(session.id, group.showNextCard);
  const finish = useFinishSession(session, group.finishGuestCards);
  const openEnd = getOpenEnd(session);
  const sightMark = useStageSightMark(session.bowSetupId, openEnd?.stage);

  const { isNarrow } = useScreenSize();
  const hasRoomForFaceSize = !isNarrow && !sightMark;
  const progressLabel = getProgressLabel(
    t,
    session,
    openEnd,
    hasRoomForFaceSize,
  );

  return (
    <Screen
      title={getSessionTitle(t, session)}
      subtitle={joinDetails(progressLabel, sightMark)}
      actions={
        <>
          <TimerButton />
          <ScoringMenu
            session={session}
            openEnd={openEnd}
            onFinish={finish.requestFinish}
          />
        </>
      }
      isScrollable={false}
      footer={
        openEnd ? (
          <EntryActions session={session} openEnd={openEnd} entry={entry} />
        ) : (
          <Columns>
            {canAddEnd(session) && (
              <Button
                variant="secondary"
                label={t('train.scoring.addEnd')}
                onPress={group.addEnd}
              />
            )}
            <Button
              label={t('train.scoring.finish')}
              onPress={finish.requestFinish}
            />
          </Columns>
        )
      }
    >
      <GroupTotals
        session={session}
        cards={group.cards}
        onSelect={id => {
          entry.selectArrow(null);
          group.showCard(id);
        }}
      />
      {openEnd ? (
        <ArrowInput session={session} openEnd={openEnd} entry={entry} />
      ) : (
        <ConfirmedEnds session={session} />
      )}
      {finish.candidateRounds.length > 0 && (
        <PickerSheet
          title={t('train.scoring.chooseRound')}
          options={[
            ...finish.candidateRounds.map(round => ({
              value: round.code,
              label: round.name,
            })),
            { value: null, label: t('train.scoring.keepAsPractice') },
          ]}
          onSelect={finish.finishAsRound}
          onClose={finish.closeRoundChoice}
        />
      )}
    </Screen>
  );
}

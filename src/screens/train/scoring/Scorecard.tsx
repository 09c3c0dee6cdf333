import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import { addEnd } from '../../../archery/sessionEditing';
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
import { TotalsBar } from '../../../components/scoring/TotalsBar';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useArrowEntry } from '../../../hooks/useArrowEntry';
import { useFinishSession } from '../../../hooks/useFinishSession';
import {
  getDistanceLabel,
  getSessionTitle,
  joinDetails,
} from '../../../i18n/archeryLabels';
import { TimerButton } from '../timer/TimerButton';
import { ArrowInput } from './ArrowInput';
import { ConfirmedEnds } from './ConfirmedEnds';
import { EntryActions } from './EntryActions';
import { ScoringMenu } from './ScoringMenu';

function getProgressLabel(
  t: TFunction,
  session: Session,
  openEnd: OpenEnd | null,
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
    face.description.sizeCm !== null &&
      t('archery.units.cm', { value: face.description.sizeCm }),
  );
}

/** One archer's card while it is being shot. */
export function Scorecard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const entry = useArrowEntry(session.id);
  const finish = useFinishSession(session);
  const openEnd = getOpenEnd(session);

  return (
    <Screen
      title={getSessionTitle(t, session)}
      subtitle={getProgressLabel(t, session, openEnd)}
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
                onPress={() => sessions.editSession(session.id, addEnd)}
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
      <TotalsBar session={session} />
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import {
  isCourseSession,
  type OpenEnd,
} from '../../../archery/sessionProgress';
import { ChipGroup } from '../../../components/ChipGroup';
import { Keypad } from '../../../components/scoring/Keypad';
import { OpenEndRow } from '../../../components/scoring/OpenEndRow';
import { TargetInput } from '../../../components/scoring/TargetInput';
import { usePreference } from '../../../hooks/useAppStores';
import type { ArrowEntry } from '../../../hooks/train/useArrowEntry';
import { INPUT_MODES } from '../../../stores/preferencesStore';
import { ConfirmedEnds } from './ConfirmedEnds';
import { CourseTargetField } from './CourseTargetField';

export interface EntryProps {
  session: Session;
  openEnd: OpenEnd;
  entry: ArrowEntry;
}

/** The target or the keypad, with the open end. */
export function ArrowInput({
  session,
  openEnd,
  entry,
}: EntryProps): ReactElement {
  const { t } = useTranslation();
  const [inputMode, setInputMode] = usePreference('inputMode');
  const { end, stage, face } = openEnd;

  return (
    <>
      {isCourseSession(session) && session.stages.length > 1 && (
        <CourseTargetField
          session={session}
          stageIndex={end.stageIndex}
          onChange={entry.chooseStage}
        />
      )}
      <ChipGroup
        label={t('train.scoring.inputMode')}
        isLabelHidden
        layout="equal"
        options={INPUT_MODES}
        getOptionLabel={mode => t(`train.scoring.${mode}`)}
        value={inputMode}
        onChange={setInputMode}
      />
      {inputMode === 'target' ? (
        <TargetInput
          face={face}
          arrows={end.arrows}
          shaftMm={session.shaftMm}
          selectedIndex={entry.selectedIndex}
          onEnter={entry.enterArrow}
        />
      ) : (
        <ConfirmedEnds session={session} />
      )}
      <OpenEndRow
        end={end}
        stage={stage}
        selectedIndex={entry.selectedIndex}
        onSelect={entry.selectArrow}
      />
      {inputMode === 'keypad' && (
        <Keypad face={face} onEnter={entry.enterArrow} />
      )}
    </>
  );
}

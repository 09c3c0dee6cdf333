import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import { getRemainingStages } from '../../../archery/sessionProgress';
import { SelectField } from '../../../components/SelectField';
import { useScreenSize } from '../../../components/useScreenSize';
import { getTargetLabel } from '../../../i18n/archeryLabels';

interface Props {
  session: Session;
  stageIndex: number;
  onChange(stageIndex: number): void;
}

/** Every course orders its targets differently, so the archer picks the one at this peg. */
export function CourseTargetField({
  session,
  stageIndex,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const options = getRemainingStages(session).map(remaining => ({
    value: remaining.stageIndex,
    label: getTargetLabel(t, remaining.stage),
    description: t('train.scoring.targetsLeft', {
      count: remaining.remainingEndCount,
    }),
  }));
  return (
    <SelectField
      label={t('train.scoring.chooseTarget')}
      isLabelHidden={isShort}
      options={options}
      value={stageIndex}
      onChange={onChange}
    />
  );
}

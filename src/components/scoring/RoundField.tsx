import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUND_SETTINGS, type Round } from '../../archery/round';
import { roundByCode, ROUNDS } from '../../archery/rounds';
import { countPlannedArrows, getStage } from '../../archery/stages';
import { useRecentSessions } from '../../hooks/train/useRecentSessions';
import { getDistanceLabel, joinDetails } from '../../i18n/archeryLabels';
import type { PickerOption } from '../PickerSheet';
import { SelectField } from '../SelectField';
import { FaceIcon } from './FaceSvg';

const MAX_RECENT_ROUNDS = 5;

interface Props {
  label?: string;
  value: string | undefined;
  error?: string;
  onChange(roundCode: string): void;
}

export function createRoundOption(
  t: TFunction,
  round: Round,
  section?: string,
): PickerOption<string> {
  return {
    value: round.code,
    label: round.name,
    section,
    leading: <FaceIcon faceCode={getStage(round, 0).faceCode} size={32} />,
    // A getter, so that only the visible rows of 253 are translated.
    get description() {
      const distances =
        !round.isCourse &&
        round.stages.map(stage => getDistanceLabel(t, stage)).join(', ');
      return joinDetails(
        t('archery.arrowCount', { count: countPlannedArrows(round.stages) }),
        distances,
      );
    },
  };
}

/** A searchable picker of every round, with the archer's recent ones first. */
export function RoundField({ label, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const recentSessions = useRecentSessions();

  const options = useMemo(() => {
    const recentCodes = new Set(
      recentSessions?.flatMap(summary => summary.roundCode ?? []),
    );
    const recentRounds = [...recentCodes]
      .slice(0, MAX_RECENT_ROUNDS)
      .map(roundByCode);
    const otherOptions = ROUND_SETTINGS.flatMap(setting => {
      const section = t(`archery.settings.${setting}`);
      return ROUNDS.filter(
        round => round.setting === setting && !recentRounds.includes(round),
      ).map(round => createRoundOption(t, round, section));
    });
    return [
      ...recentRounds.map(round =>
        createRoundOption(t, round, t('archery.recentRounds')),
      ),
      ...otherOptions,
    ];
  }, [recentSessions, t]);

  return (
    <SelectField
      label={label ?? t('archery.round')}
      options={options}
      {...fieldProps}
    />
  );
}

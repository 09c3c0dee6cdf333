import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { faceByCode } from '../../../archery/faces';
import { roundByCode, ROUNDS } from '../../../archery/rounds';
import { BOW_TYPES } from '../../../archery/session';
import { AppText } from '../../../components/AppText';
import type { PickerOption } from '../../../components/PickerSheet';
import { createFaceOption } from '../../../components/scoring/FaceField';
import { createRoundOption } from '../../../components/scoring/RoundField';
import { SelectField } from '../../../components/SelectField';
import { useUser } from '../../../hooks/useAccount';
import type { UnmatchedName } from '../../../transfer/import/planImport';
import type { ChoiceProps } from './ImportQuestions';

/** A file with more distinct names than this has free text in the column. */
const MAX_FIELD_COUNT = 100;
const CHOICE_FIELDS = { round: 'roundCodes', face: 'faceCodes' } as const;

function createOptions(
  t: TFunction,
  { kind, candidateCodes }: UnmatchedName,
): PickerOption<string | null>[] {
  if (kind === 'face') {
    return [
      { value: null, label: t('transfer.import.keepTotal') },
      ...(candidateCodes ?? []).map(code =>
        createFaceOption(t, faceByCode(code)),
      ),
    ];
  }
  const rounds = candidateCodes?.map(roundByCode) ?? ROUNDS;
  return [
    { value: null, label: t('transfer.import.keepName') },
    ...rounds.map(round => createRoundOption(t, round)),
  ];
}

/** A picker for each round, face and bow name that the app could not identify. */
export function NameMatches({
  preview,
  choices,
  onChange,
}: ChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useUser();
  const { unmatchedNames, unknownBowNames } = preview;
  if (unmatchedNames.length + unknownBowNames.length === 0) {
    return null;
  }
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('transfer.import.matchTitle')}
      </AppText>
      {unmatchedNames.some(({ kind }) => kind === 'round') && (
        <AppText variant="caption" tone="muted">
          {t('transfer.import.matchHint')}
        </AppText>
      )}
      {unmatchedNames.slice(0, MAX_FIELD_COUNT).map(unmatched => {
        const { kind, name, count } = unmatched;
        const field = CHOICE_FIELDS[kind];
        return (
          <SelectField
            key={`${kind} ${name}`}
            label={t('transfer.import.nameCount', { name, count })}
            options={createOptions(t, unmatched)}
            value={choices[field]?.get(name) ?? null}
            onChange={code =>
              onChange({ [field]: new Map(choices[field]).set(name, code) })
            }
          />
        );
      })}
      {unknownBowNames.slice(0, MAX_FIELD_COUNT).map(name => (
        <SelectField
          key={name}
          label={
            name === ''
              ? t('transfer.import.unnamedBow')
              : t('transfer.import.namedBow', { name })
          }
          options={BOW_TYPES.map(value => ({
            value,
            label: t(`common.bows.${value}`),
          }))}
          value={choices.bowTypes?.get(name) ?? user.bowType}
          onChange={bowType =>
            onChange({ bowTypes: new Map(choices.bowTypes).set(name, bowType) })
          }
        />
      ))}
    </>
  );
}

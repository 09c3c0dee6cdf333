import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { SelectField } from '../../../components/SelectField';
import { useFormat } from '../../../hooks/useFormat';
import { DATE_ORDERS } from '../../../transfer/import/dates';
import type { ImportChoices } from '../../../transfer/import/importChoices';
import type { ImportPreview } from '../../../transfer/import/planImport';
import { Banner } from '../../../components/Banner';

export interface ChoiceProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange(changes: ImportChoices): void;
}

/** The questions that must be answered before importing. */
export function ImportQuestions({
  preview,
  choices,
  onChange,
}: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { ambiguousDate, archerNames } = preview;
  return (
    <>
      {ambiguousDate && (
        <ChipGroup
          label={t('transfer.import.dateQuestion', {
            text: ambiguousDate.text,
          })}
          layout="equal"
          options={DATE_ORDERS}
          getOptionLabel={order => formatDate(ambiguousDate[order])}
          value={choices.dateOrder}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
      {archerNames.length > 0 && (
        <SelectField
          label={t('transfer.import.archerQuestion')}
          options={[
            ...archerNames.map(name => ({ value: name, label: name })),
            { value: null, label: t('transfer.import.allArchers') },
          ]}
          value={choices.archerName}
          onChange={archerName => onChange({ archerName })}
        />
      )}
      {preview.needsAnswer && (
        <Banner tone="warning" message={t('transfer.import.answerFirst')} />
      )}
    </>
  );
}

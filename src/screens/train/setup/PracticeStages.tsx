import { Plus, Trash2 } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DISTANCE_UNITS, MAX_END_COUNT } from '../../../archery/session';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormNumberField } from '../../../components/FormFields';
import { Columns } from '../../../components/Row';
import { FaceField } from '../../../components/scoring/FaceField';
import type { NewSessionForm } from '../../../hooks/train/useNewSession';

const COMMON_END_LENGTHS = [3, 6];
const MAX_PRACTICE_STAGES = 10;

interface StageFieldsProps {
  form: NewSessionForm;
  stageIndex: number;
}

function StageFields({
  form: { control, setValue },
  stageIndex,
}: StageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const name = `stages.${stageIndex}` as const;
  const stage = useWatch({ control, name });
  const [isCustomLength, setIsCustomLength] = useState(
    !COMMON_END_LENGTHS.includes(stage.arrowsPerEnd),
  );

  function selectEndLength(length: number | null): void {
    setIsCustomLength(length === null);
    if (length !== null) {
      setValue(`${name}.arrowsPerEnd`, length);
    }
  }

  return (
    <>
      <FaceField
        value={stage.faceCode}
        onChange={faceCode => setValue(`${name}.faceCode`, faceCode)}
      />
      <Columns>
        <FormNumberField
          control={control}
          name={`${name}.distance`}
          label={t('train.setup.distance')}
          placeholder={t('archery.unmarked')}
        />
        <ChipGroup
          label={t('train.setup.unit')}
          layout="equal"
          options={DISTANCE_UNITS}
          getOptionLabel={unit => t(`archery.unitSymbols.${unit}`)}
          value={stage.unit}
          onChange={unit => setValue(`${name}.unit`, unit)}
        />
      </Columns>
      <ChipGroup
        label={t('train.setup.arrowsPerEnd')}
        layout="equal"
        options={[...COMMON_END_LENGTHS, null]}
        getOptionLabel={length =>
          length === null ? t('train.setup.otherEndLength') : String(length)
        }
        value={isCustomLength ? null : stage.arrowsPerEnd}
        onChange={selectEndLength}
      />
      <Columns>
        {isCustomLength && (
          <FormNumberField
            control={control}
            name={`${name}.arrowsPerEnd`}
            label={t('train.setup.arrowsPerEnd')}
            inputMode="numeric"
          />
        )}
        <FormNumberField
          control={control}
          name={`${name}.plannedEnds`}
          label={t('train.setup.ends')}
          inputMode="numeric"
        />
      </Columns>
    </>
  );
}

/** The editable distances of a free practice. */
export function PracticeStages({
  form,
}: {
  form: NewSessionForm;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'stages' });
  const { error } = form.getFieldState('stages', useFormState({ control }));

  return (
    <>
      {fields.map((field, stageIndex) => (
        <Card key={field.id}>
          <StageFields form={form} stageIndex={stageIndex} />
          {stageIndex > 0 && (
            <Button
              variant="plain"
              icon={Trash2}
              label={t('train.setup.removeStage')}
              onPress={() => remove(stageIndex)}
            />
          )}
        </Card>
      ))}
      {error?.root && (
        <Banner
          tone="error"
          message={t('train.setup.tooManyEnds', { maximum: MAX_END_COUNT })}
        />
      )}
      {fields.length < MAX_PRACTICE_STAGES && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('train.setup.addStage')}
          onPress={() => append(form.getValues(`stages.${fields.length - 1}`))}
        />
      )}
    </>
  );
}

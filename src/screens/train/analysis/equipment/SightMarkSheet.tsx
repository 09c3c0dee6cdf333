import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BowSetup } from '../../../../archery/equipment';
import { DISTANCE_UNITS } from '../../../../archery/session';
import type { ResolvedSightMark } from '../../../../archery/sightMarks';
import { Button } from '../../../../components/Button';
import { ChipGroup } from '../../../../components/ChipGroup';
import { FormNumberField } from '../../../../components/FormFields';
import { Columns } from '../../../../components/Row';
import { Sheet } from '../../../../components/Sheet';
import { useSightMarkForm } from '../../../../hooks/analysis/useSightMarkForm';
import { getDistanceLabel } from '../../../../i18n/archeryLabels';

interface Props {
  setup: BowSetup;
  /** Null asks for the distance too. */
  mark: ResolvedSightMark | null;
  onClose(): void;
}

export function SightMarkSheet({ setup, mark, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, requestDeletion } = useSightMarkForm(
    setup,
    mark,
    onClose,
  );
  return (
    <Sheet
      title={
        mark
          ? t('equipment.marks.editTitle', {
              distance: getDistanceLabel(t, mark),
            })
          : t('equipment.marks.add')
      }
      onClose={onClose}
      footer={
        <Columns>
          {mark && !mark.isEstimate && (
            <Button
              variant="danger"
              label={t('equipment.marks.delete')}
              onPress={() => requestDeletion(mark)}
            />
          )}
          <Button label={t('common.save')} onPress={submitForm} />
        </Columns>
      }
    >
      {!mark && (
        <Columns>
          <FormNumberField
            control={form.control}
            name="distance"
            label={t('equipment.marks.distance')}
          />
          <ChipGroup
            label={t('equipment.marks.unit')}
            layout="equal"
            options={DISTANCE_UNITS}
            getOptionLabel={unit => t(`archery.unitSymbols.${unit}`)}
            value={form.watch('unit')}
            onChange={unit => form.setValue('unit', unit)}
          />
        </Columns>
      )}
      <FormNumberField
        control={form.control}
        name="reading"
        label={t('equipment.marks.reading')}
        hint={t('equipment.marks.readingHint')}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../components/SelectField';
import type { BowSetupChoice } from '../../../../hooks/analysis/useBowSetupChoice';
import { describeSetup } from './describeSetup';

/** Renders nothing when the archer has no set-up for the bow type. */
export function BowSetupField({
  choice,
}: {
  choice: BowSetupChoice;
}): ReactElement | null {
  const { t } = useTranslation();
  if (choice.setups.length === 0) {
    return null;
  }
  return (
    <SelectField
      label={t('equipment.setup')}
      options={[
        ...choice.setups.map(setup => ({
          value: setup.id,
          label: setup.name,
          description: describeSetup(t, setup),
        })),
        { value: null, label: t('equipment.noSetup') },
      ]}
      value={choice.selectedSetup?.id ?? null}
      onChange={choice.selectSetup}
    />
  );
}

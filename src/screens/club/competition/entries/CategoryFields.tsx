import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AGE_GROUPS, GENDERS } from '../../../../archery/category';
import type { EntryCategory } from '../../../../archery/competition/entry';
import { BowTypeField } from '../../../../components/BowTypeField';
import { Columns } from '../../../../components/Row';
import { SelectField } from '../../../../components/SelectField';

export const DEFAULT_CATEGORY: EntryCategory = {
  bowType: 'recurve',
  gender: 'open',
  ageGroup: 'adult',
};

interface Props {
  value: EntryCategory;
  onChange(category: EntryCategory): void;
}

export function CategoryFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BowTypeField
        value={value.bowType}
        onChange={bowType => onChange({ ...value, bowType })}
      />
      <Columns>
        <SelectField
          label={t('stats.category.gender')}
          options={GENDERS.map(gender => ({
            value: gender,
            label: t(`stats.category.genders.${gender}`),
          }))}
          value={value.gender}
          onChange={gender => onChange({ ...value, gender })}
        />
        <SelectField
          label={t('stats.category.ageGroup')}
          options={AGE_GROUPS.map(ageGroup => ({
            value: ageGroup,
            label: t(`stats.category.ageGroups.${ageGroup}`),
          }))}
          value={value.ageGroup}
          onChange={ageGroup => onChange({ ...value, ageGroup })}
        />
      </Columns>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOW_TYPES, type BowType } from '../archery/session';
import { ChipGroup } from './ChipGroup';

interface Props {
  value: BowType;
  onChange(bowType: BowType): void;
}

export function BowTypeField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('common.bow')}
      layout="grid"
      options={BOW_TYPES}
      getOptionLabel={bowType => t(`common.bows.${bowType}`)}
      value={value}
      onChange={onChange}
    />
  );
}

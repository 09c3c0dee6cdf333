import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth, shiftMonth } from '../../../archery/club/calendar';
import { SelectField } from '../../../components/SelectField';
import { useFormat } from '../../../hooks/useFormat';
import { toCalendarDate } from '../../../i18n/formatters';

const FUTURE_MONTH_COUNT = 6;
const OPTION_COUNT = 43;

interface Props {
  value: string | undefined;
  onChange(period: string): void;
  excludedPeriods?: string[];
  hint?: string;
  error?: string;
}

export function PeriodField({
  excludedPeriods = [],
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const currentMonth = getMonth(toCalendarDate(new Date()));
  const options = Array.from({ length: OPTION_COUNT }, (_, index) =>
    shiftMonth(currentMonth, FUTURE_MONTH_COUNT - index),
  )
    .filter(period => !excludedPeriods.includes(period))
    .map(period => ({ value: period, label: formatMonth(period) }));
  return (
    <SelectField
      label={t('club.dues.period')}
      options={options}
      {...fieldProps}
    />
  );
}

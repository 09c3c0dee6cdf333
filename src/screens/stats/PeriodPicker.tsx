import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { Columns } from '../../components/Row';
import {
  PERIOD_PRESETS,
  type PeriodPreset,
  type StatisticsPeriod,
} from '../../hooks/stats/statisticsPeriod';
import { toCalendarDate } from '../../i18n/formatters';

interface Props {
  period: StatisticsPeriod;
  onChange(period: StatisticsPeriod): void;
}

export function PeriodPicker({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isPreset = typeof period === 'string';
  return (
    <>
      <ChipGroup<PeriodPreset>
        label={t('stats.period')}
        isLabelHidden
        layout="equal"
        options={PERIOD_PRESETS}
        getOptionLabel={preset => t(`stats.periods.${preset}`)}
        value={isPreset ? period : undefined}
        onChange={onChange}
      />
      {!isPreset && (
        <Columns>
          <DateField
            label={t('stats.firstDate')}
            mode="date"
            value={parseISO(period.firstDate)}
            maximumDate={parseISO(period.lastDate)}
            onChange={date =>
              onChange({ ...period, firstDate: toCalendarDate(date) })
            }
          />
          <DateField
            label={t('stats.lastDate')}
            mode="date"
            value={parseISO(period.lastDate)}
            minimumDate={parseISO(period.firstDate)}
            maximumDate={new Date()}
            onChange={date =>
              onChange({ ...period, lastDate: toCalendarDate(date) })
            }
          />
        </Columns>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BowTypeField } from '../../../components/BowTypeField';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormNumberField } from '../../../components/FormFields';
import { Columns } from '../../../components/Row';
import { RoundField } from '../../../components/scoring/RoundField';
import { Screen } from '../../../components/Screen';
import { usePaperScore } from '../../../hooks/transfer/usePaperScore';

const COUNT_FIELDS = [
  { name: 'hitCount', labelKey: 'archery.hits' },
  { name: 'goldCount', labelKey: 'archery.golds' },
  { name: 'xCount', labelKey: 'transfer.xs' },
] as const;

export function PaperScoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, saveScore } = usePaperScore();
  const values = form.watch();
  const { errors, isSubmitSuccessful } = form.formState;

  return (
    <Screen
      title={t('transfer.paper.title')}
      footer={
        <Button
          label={t('common.save')}
          disabled={isSubmitSuccessful}
          onPress={saveScore}
        />
      }
    >
      <RoundField
        value={values.roundCode}
        error={errors.roundCode?.message}
        onChange={roundCode =>
          form.setValue('roundCode', roundCode, { shouldValidate: true })
        }
      />
      <FormNumberField
        control={form.control}
        name="total"
        label={t('transfer.score')}
        inputMode="numeric"
      />
      <Columns>
        {COUNT_FIELDS.map(({ name, labelKey }) => (
          <FormNumberField
            key={name}
            control={form.control}
            name={name}
            label={t(labelKey)}
            placeholder={t('transfer.optional')}
            inputMode="numeric"
          />
        ))}
      </Columns>
      <BowTypeField
        value={values.bowType}
        onChange={bowType => form.setValue('bowType', bowType)}
      />
      <DateField
        label={t('train.setup.date')}
        mode="date"
        maximumDate={new Date()}
        value={values.date}
        onChange={date => form.setValue('date', date)}
      />
      <AppText variant="caption" tone="muted">
        {t('transfer.paper.note')}
      </AppText>
    </Screen>
  );
}

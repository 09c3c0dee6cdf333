import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  getOwedAmount,
  isValidChange,
  type Due,
} from '../../../archery/club/dues';
import type { Currency } from '../../../archery/club/money';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Sheet } from '../../../components/Sheet';
import { monthSchema } from '../../../contract/clubs';
import { useAmountFormat, useAmountSchema } from '../../../hooks/club/useMoney';
import { useFormat } from '../../../hooks/useFormat';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { joinDetails } from '../../../i18n/archeryLabels';
import { PeriodField } from './PeriodField';

export interface AmountEdit {
  kind: 'addPayment' | 'setAmount';
  /** Absent for a new bill. */
  due?: Due;
}

interface Props extends AmountEdit {
  currency: Currency;
  billedPeriods: string[];
  onSave(period: string, amount: number): void;
  onClose(): void;
}

/** Asks for a payment, a changed bill or a new bill. */
export function AmountSheet({
  kind,
  due,
  currency,
  billedPeriods,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const formatAmount = useAmountFormat(currency);
  const amountSchema = useAmountSchema(currency).refine(
    amount => !due || isValidChange(due, { kind, amount }),
    t('club.errors.overpayment'),
  );
  const form = useSchemaForm(
    z.object({ period: monthSchema, amount: amountSchema }),
    { period: due?.period, amount: '' },
  );

  const saveAmount = form.handleSubmit(({ period, amount }) => {
    onSave(period, amount);
    onClose();
  });

  return (
    <Sheet
      title={due ? t(`club.dues.${kind}`) : t('club.dues.addBill')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={form.formState.isSubmitting}
          onPress={saveAmount}
        />
      }
    >
      {!due && (
        <PeriodField
          value={form.watch('period')}
          excludedPeriods={billedPeriods}
          error={form.formState.errors.period?.message}
          onChange={period =>
            form.setValue('period', period, { shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="amount"
        label={t('club.dues.amount', { currency })}
        hint={
          due &&
          joinDetails(
            formatMonth(due.period),
            t('club.dues.amountOwed', {
              amount: formatAmount(getOwedAmount(due)),
            }),
          )
        }
        inputMode="decimal"
        autoFocus={due !== undefined}
      />
    </Sheet>
  );
}

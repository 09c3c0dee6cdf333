import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { UNKNOWN_VALUE } from '../../../components/Figure';
import { FigureRow } from '../../../components/FigureRow';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useBillForm } from '../../../hooks/club/useBillForm';
import { useAmountFormat } from '../../../hooks/club/useMoney';
import { useFormat } from '../../../hooks/useFormat';
import type { ClubScreenProps } from '../withClub';
import { PeriodField } from './PeriodField';

export function BillFormScreen({ club }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const formatAmount = useAmountFormat(club.currency);
  const { form, totalAmount, isSaving, sendBills } = useBillForm(club);

  return (
    <Screen
      title={t('club.bill.title')}
      subtitle={club.name}
      footer={
        <Button
          label={t('club.bill.send')}
          isLoading={isSaving}
          onPress={sendBills}
        />
      }
    >
      <PeriodField
        hint={t('club.bill.periodHint')}
        value={form.watch('period')}
        onChange={period => form.setValue('period', period)}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('club.bill.amount', { currency: club.currency })}
        hint={t('club.bill.amountHint')}
        inputMode="decimal"
      />
      {club.teams.map(team => (
        <FormTextField
          key={team.id}
          control={form.control}
          name={`teamAmounts.${team.id}`}
          label={team.name}
          placeholder={t('club.bill.standardAmount')}
          inputMode="decimal"
        />
      ))}
      <Card>
        <FigureRow
          figures={[
            {
              label: t('club.members.title'),
              value: formatNumber(club.memberCount),
            },
            {
              label: t('club.bill.total'),
              value:
                totalAmount === null
                  ? UNKNOWN_VALUE
                  : formatAmount(totalAmount),
            },
          ]}
        />
      </Card>
      <AppText variant="caption" tone="muted">
        {t('club.bill.repeatHint')}
      </AppText>
    </Screen>
  );
}

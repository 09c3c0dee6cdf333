import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getOwedAmount,
  sumBalances,
  type Balance,
} from '../../../archery/club/dues';
import type { Currency } from '../../../archery/club/money';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAmountFormat } from '../../../hooks/club/useMoney';

interface Props {
  balances: Balance[];
  currency: Currency;
  arrearsAmount?: number;
}

export function BalanceCard({
  balances,
  currency,
  arrearsAmount = 0,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useAmountFormat(currency);
  const total = sumBalances(balances);
  return (
    <Card>
      <FigureRow
        figures={[
          { label: t('club.dues.billed'), value: formatAmount(total.amount) },
          { label: t('club.dues.paid'), value: formatAmount(total.paidAmount) },
          {
            label: t('club.dues.owed'),
            value: formatAmount(getOwedAmount(total)),
          },
        ]}
      />
      {total.amount > 0 && (
        <ProgressBar
          label={t('club.dues.paid')}
          tone="success"
          fraction={total.paidAmount / total.amount}
        />
      )}
      {arrearsAmount > 0 && (
        <AppText variant="caption" tone="error" style={styles.arrears}>
          {t('club.dues.arrears', { amount: formatAmount(arrearsAmount) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ arrears: { textAlign: 'center' } });

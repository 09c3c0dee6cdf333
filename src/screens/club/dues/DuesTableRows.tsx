import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDueStatus, getOwedAmount } from '../../../archery/club/dues';
import { AppText, type TextTone } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import type { MemberDues, PeriodBalance } from '../../../contract/clubDues';
import type { Club } from '../../../contract/clubs';
import type { DueChanges } from '../../../hooks/club/useDueChanges';
import { useAmountFormat } from '../../../hooks/club/useMoney';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { CheckButton } from '../CheckButton';

interface TableProps {
  club: Club;
  /** One for each column. */
  periods: PeriodBalance[];
}

interface MemberProps {
  club: Club;
  member: MemberDues;
  changes: DueChanges;
}

function CellText({
  text,
  tone,
}: {
  text: string;
  tone: TextTone;
}): ReactElement {
  return (
    <AppText
      variant="caption"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.cellText}
    >
      {text}
    </AppText>
  );
}

/** Each column's month and what is owed for it. `children` fill the name column. */
export function DuesTableHeader({
  club,
  periods,
  children,
}: TableProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatAmount = useAmountFormat(club.currency);
  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.headerControls}>
        {children}
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.headerLabel}
        >
          {t('club.dues.owed')}
        </AppText>
      </View>
      {periods.map(balance => (
        <View key={balance.period} style={styles.cell}>
          <AppText variant="caption" style={styles.cellText}>
            {formatDate(balance.period, { month: 'short', year: 'numeric' })}
          </AppText>
          <CellText tone="muted" text={formatAmount(getOwedAmount(balance))} />
        </View>
      ))}
    </View>
  );
}

function DueToggle({
  club,
  member,
  changes,
  period,
}: MemberProps & { period: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  const formatAmount = useAmountFormat(club.currency);
  const due = member.dues.find(candidate => candidate.period === period);
  if (!due || due.amount === 0) {
    return (
      <View style={styles.cell}>
        <CellText tone="muted" text="–" />
      </View>
    );
  }

  const status = getDueStatus(due);
  const toggleDue = status === 'paid' ? changes.markUnpaid : changes.markPaid;
  return (
    <CheckButton
      label={t('club.dues.toggle', {
        name: member.name ?? t('club.deletedMember'),
        period: formatMonth(period),
      })}
      caption={formatDate(period, { month: 'short' })}
      isChecked={status === 'paid'}
      uncheckedContent={
        <CellText
          tone={status === 'partPaid' ? 'warning' : 'text'}
          text={formatAmount(getOwedAmount(due))}
        />
      }
      onPress={() => toggleDue(member.id, due)}
      style={styles.cell}
    />
  );
}

export function DuesTableRow({
  periods,
  teamHint,
  ...memberProps
}: TableProps & MemberProps & { teamHint: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club, member } = memberProps;
  const formatAmount = useAmountFormat(club.currency);
  return (
    <Card style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('MemberDues', {
            clubId: club.id,
            memberId: member.id,
          })
        }
        style={styles.member}
      >
        <AppText variant="label" numberOfLines={2}>
          {member.name ?? t('club.deletedMember')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            teamHint,
            member.owedAmount > 0
              ? t('club.dues.amountOwed', {
                  amount: formatAmount(member.owedAmount),
                })
              : t('club.dues.nothingOwed'),
            member.hasLeft && t('club.dues.hasLeft'),
          )}
        </AppText>
      </Touchable>
      {periods.map(({ period }) => (
        <DueToggle key={period} period={period} {...memberProps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: 8,
  },
  header: { alignItems: 'flex-end' },
  headerControls: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  headerLabel: { flex: 1, textAlign: 'right' },
  member: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingVertical: 8,
  },
  cell: { width: 62 },
  cellText: { fontWeight: '600', textAlign: 'center' },
});

import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sumBy } from '../../archery/arithmetic';
import { getMonth } from '../../archery/club/calendar';
import { billMembers } from '../../contract/clubDues';
import { listTeams, monthSchema, type Club } from '../../contract/clubs';
import { toCalendarDate } from '../../i18n/formatters';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useSchemaForm } from '../useSchemaForm';
import { useToast } from '../useToast';
import { useFormExit } from './useFormExit';
import { useAmountFormat, useAmountSchema } from './useMoney';

interface BillInput {
  period: string;
  amount: string;
  /** By team id. A blank team pays `amount`. */
  teamAmounts: Record<string, string>;
}

interface BillValues {
  period: string;
  amount: number;
  teamAmounts: Record<string, number | null>;
}

interface BillForm {
  form: UseFormReturn<BillInput, unknown, BillValues>;
  /** The sum for all current members; null while the form is invalid. */
  totalAmount: number | null;
  isSaving: boolean;
  sendBills(): void;
}

export function useBillForm(club: Club): BillForm {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const formatAmount = useAmountFormat(club.currency);
  const amountSchema = useAmountSchema(club.currency);
  const schema = z.object({
    period: monthSchema,
    amount: amountSchema,
    teamAmounts: z.record(
      z.string(),
      z
        .string()
        .transform(text => text.trim() || null)
        .pipe(amountSchema.nullable()),
    ),
  });
  const form = useSchemaForm(schema, {
    period: getMonth(toCalendarDate(new Date())),
    amount: '',
    teamAmounts: Object.fromEntries(club.teams.map(team => [team.id, ''])),
  });
  const { mutate, isPending } = useApiMutation(billMembers);
  const exitOptions = useFormExit(form.formState.isDirty);
  const teams = useApiQuery(listTeams, { params: { clubId: club.id } }).data
    ?.teams;

  function computeTotal(): number | null {
    const values = schema.safeParse(form.watch()).data;
    if (!values || !teams) {
      return null;
    }
    const { amount, teamAmounts } = values;
    const unassignedCount =
      club.memberCount - sumBy(teams, team => team.memberCount);
    return (
      unassignedCount * amount +
      sumBy(teams, team => team.memberCount * (teamAmounts[team.id] ?? amount))
    );
  }

  function sendBills({ period, amount, teamAmounts }: BillValues): void {
    const body = {
      amount,
      teamAmounts: club.teams.map(({ id }) => ({
        teamId: id,
        amount: teamAmounts[id] ?? amount,
      })),
    };
    mutate(
      { params: { clubId: club.id, period }, body },
      {
        onSuccess({ billedCount, billedAmount }) {
          showToast(
            billedCount === 0
              ? t('club.bill.nobodyBilled')
              : t('club.bill.billed', {
                  count: billedCount,
                  amount: formatAmount(billedAmount),
                }),
          );
          exitOptions.onSuccess();
        },
      },
    );
  }

  return {
    form,
    totalAmount: computeTotal(),
    isSaving: isPending,
    sendBills: form.handleSubmit(sendBills),
  };
}

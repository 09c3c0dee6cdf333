import type { TFunction } from 'i18next';
import { getOwedAmount } from '../archery/club/dues';
import { convertToMajorUnits, type Currency } from '../archery/club/money';
import type { ExportedDue } from '../contract/clubDues';
import { formatCsvRows } from './csvWriter';

/** One row for each bill, with amounts in major units. */
export function formatDuesCsv(
  t: TFunction,
  dues: ExportedDue[],
  currency: Currency,
): string {
  const headings = [
    t('club.fields.name'),
    t('club.fields.membershipNumber'),
    t('club.fields.email'),
    t('club.fields.teamName'),
    t('club.dues.period'),
    t('club.dues.billed'),
    t('club.dues.paid'),
    t('club.dues.owed'),
    t('club.form.currency'),
  ];
  const rows = dues.map(due => [
    due.name ?? t('club.deletedMember'),
    due.membershipNumber,
    due.email,
    due.teamName,
    due.period,
    convertToMajorUnits(due.amount, currency),
    convertToMajorUnits(due.paidAmount, currency),
    convertToMajorUnits(getOwedAmount(due), currency),
    currency,
  ]);
  return formatCsvRows([headings, ...rows]);
}

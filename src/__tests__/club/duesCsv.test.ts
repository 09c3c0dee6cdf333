import { createI18n } from '../../i18n/i18n';
import { formatDuesCsv } from '../../transfer/duesCsv';

async function exportLines(
  name: string | null,
  currency: 'GBP' | 'JPY' = 'GBP',
) {
  const { t } = await createI18n('en');
  const due = {
    name,
    membershipNumber: '',
    email: '',
    teamName: null,
    period: '2027-01',
    amount: 9500,
    paidAmount: 4010,
  };
  return formatDuesCsv(t, [due], currency).trimEnd().split('\r\n');
}

test('amounts are exported in major units', async () => {
  expect(await exportLines('Ann Smith')).toEqual([
    'Name,Membership number,E-mail,Team,Period,Billed,Paid,Owed,Currency',
    'Ann Smith,,,,2027-01,95,40.1,54.9,GBP',
  ]);
});

test('a currency without a minor unit is not divided', async () => {
  expect((await exportLines('Ann', 'JPY'))[1]).toContain(',9500,4010,5490,');
});

test('a name that starts with = stays text', async () => {
  expect((await exportLines('=SUM(A1:A9)'))[1]).toMatch(/^"'=SUM\(A1:A9\)",/);
});

import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '../../src/i18n/formatters';
import { formatCsvRows } from '../../src/transfer/csvWriter';
import { createPaperSession } from '../../src/transfer/paperScore';
import { previewImport } from '../../src/transfer/previewImport';
import type { Demo } from './demoAccounts';
import { simulateSession } from './simulateSession';

const LAST_SEASON = [
  { daysAgo: 420, round: 'Portsmouth', score: 521, event: 'Winter league' },
  { daysAgo: 385, round: 'WA 18m', score: 488, event: 'County indoors' },
  {
    daysAgo: 350,
    round: 'Double Portsmouth',
    score: 1058,
    event: 'Club championship',
  },
  { daysAgo: 260, round: 'WA 720 70m', score: 534, event: 'Spring open' },
];

/** An imported history, a paper score and a friend's card for the athlete. */
export async function seedTransfers({
  logins: { athlete },
}: Demo): Promise<void> {
  const now = new Date();
  const historyText = formatCsvRows([
    ['Date', 'Round', 'Score', 'Event'],
    ...LAST_SEASON.map(({ daysAgo, round, score, event }) => [
      toCalendarDate(subDays(now, daysAgo)),
      round,
      score,
      event,
    ]),
  ]);
  const { newSessions } = previewImport(
    historyText,
    {},
    { userId: athlete.userId },
  );
  const paperSession = createPaperSession(
    {
      roundCode: 'frostbite',
      bowType: 'recurve',
      date: subDays(now, 11),
      total: 318,
      hitCount: 36,
      goldCount: 11,
      xCount: 3,
    },
    randomUUID(),
    now.toISOString(),
  );
  const guestCard = {
    ...simulateSession({
      roundCode: 'frostbite',
      bowType: 'barebow',
      date: subDays(now, 11),
      spread: 0.26,
      seed: 9,
    }),
    origin: 'guest' as const,
    guest: { name: 'Sam', hostSessionId: paperSession.id },
  };
  for (const session of [...newSessions, paperSession, guestCard]) {
    await athlete.saveSession(session);
  }
}

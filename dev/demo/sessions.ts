import { subDays } from 'date-fns/subDays';
import type { BowType } from '../../src/archery/session';
import type { Demo, DemoAccount } from './demoAccounts';
import { simulateSession } from './simulateSession';

const ROUND_CODES: Record<BowType, string[]> = {
  recurve: ['wa720_70', 'portsmouth', 'wa18', 'wa720_70', 'york'],
  compound: ['wa720_50_c', 'portsmouth_compound', 'wa18_compound'],
  barebow: ['portsmouth', 'wa720_50_b', 'wa18'],
  traditional: ['portsmouth', 'national', 'worcester'],
};
const SPREADS: Record<BowType, number> = {
  recurve: 0.14,
  compound: 0.08,
  barebow: 0.23,
  traditional: 0.32,
};
const DAYS_BETWEEN_SESSIONS = 4;
const DAILY_IMPROVEMENT = 0.0025;

async function seedHistory(
  account: DemoAccount,
  accountIndex: number,
  cycleCount: number,
): Promise<void> {
  const { bowType } = account;
  const roundCodes = Array.from(
    { length: cycleCount },
    () => ROUND_CODES[bowType],
  ).flat();
  for (const [sessionIndex, roundCode] of roundCodes.entries()) {
    const daysAgo =
      1 + sessionIndex * DAYS_BETWEEN_SESSIONS + (accountIndex % 3);
    const skillFactor = 1 + 0.2 * Math.sin(accountIndex * 2);
    await account.saveSession(
      simulateSession({
        roundCode,
        bowType,
        date: subDays(new Date(), daysAgo),
        spread:
          SPREADS[bowType] * skillFactor * (1 + daysAgo * DAILY_IMPROVEMENT),
        // The latest session is off center, so that sight advice has something to say.
        offset: sessionIndex === 0 ? { x: -0.09, y: -0.05 } : undefined,
        seed: (accountIndex + 1) * 7919 + sessionIndex * 104_729,
      }),
    );
  }
}

export async function seedSessions({ logins, archers }: Demo): Promise<void> {
  const accounts = [...Object.values(logins), ...archers];
  await Promise.all(
    accounts.map((account, index) =>
      seedHistory(account, index, account === logins.athlete ? 8 : 1),
    ),
  );
}

import { subDays } from 'date-fns/subDays';
import { faceByCode } from '../../src/archery/faces';
import { computeDeviation } from '../../src/archery/handicap';
import { roundByCode } from '../../src/archery/rounds';
import type { BowType } from '../../src/archery/session';
import { convertToMeters, getStage } from '../../src/archery/stages';
import type { Demo, DemoAccount } from './demoAccounts';
import { simulateSession } from './simulateSession';

const ROUND_CODES: Record<BowType, string[]> = {
  recurve: ['wa720_70', 'portsmouth', 'wa18', 'wa720_70', 'york'],
  compound: ['wa720_50_c', 'portsmouth_compound', 'wa18_compound'],
  barebow: ['portsmouth', 'wa720_50_b', 'wa18'],
  traditional: ['portsmouth', 'national', 'worcester'],
};
const HANDICAPS: Record<BowType, number> = {
  recurve: 25,
  compound: 17,
  barebow: 48,
  traditional: 58,
};
const DAYS_BETWEEN_SESSIONS = 4;
const DAILY_IMPROVEMENT = 0.06;

/** In face units on each axis, at the round's middle distance. */
function computeSpread(roundCode: string, handicap: number): number {
  const round = roundByCode(roundCode);
  const stage = getStage(round, Math.floor(round.stages.length / 2));
  const distance = convertToMeters(stage.distance ?? 0, stage.unit);
  const deviationCm = 100 * computeDeviation(handicap, distance);
  return deviationCm / Math.SQRT2 / faceByCode(stage.faceCode).radiusCm;
}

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
    const handicap =
      HANDICAPS[bowType] +
      5 * Math.sin(accountIndex * 2) +
      daysAgo * DAILY_IMPROVEMENT;
    await account.saveSession(
      simulateSession({
        roundCode,
        bowType,
        date: subDays(new Date(), daysAgo),
        spread: computeSpread(roundCode, handicap),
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

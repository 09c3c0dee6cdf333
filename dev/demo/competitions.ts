import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import {
  isArcher,
  resolveBracket,
} from '../../src/archery/competition/bracket';
import {
  sortEndArrows,
  type EnteredEnd,
} from '../../src/archery/competition/card';
import { getTargetNumber } from '../../src/archery/competition/draw';
import { getRoundForBow } from '../../src/archery/competition/entry';
import { getMatchStage } from '../../src/archery/competition/match';
import type { BowType } from '../../src/archery/session';
import { getRoster } from '../../src/contract/clubMembers';
import { listMyClubs } from '../../src/contract/clubs';
import {
  callNearestArrow,
  createBracket,
  getBracket,
  listBrackets,
  submitMatchEnd,
} from '../../src/contract/competitionBrackets';
import {
  disputeArrow,
  resolveArrow,
  submitEnd,
} from '../../src/contract/competitionCards';
import type {
  CompetitionDetails,
  Entry,
} from '../../src/contract/competitions';
import { toCalendarDate } from '../../src/i18n/formatters';
import {
  RECURVE_OPEN,
  setUpCompetition,
  type CompetitionSetup,
} from '../server/competitionSetup';
import type { Demo, DemoAccount } from './demoAccounts';
import { simulateSession } from './simulateSession';

const SPREAD_BY_BOW: Record<BowType, number> = {
  compound: 0.05,
  recurve: 0.11,
  barebow: 0.2,
  traditional: 0.28,
};
/** Consecutive seeds would start with nearly the same arrow. */
const SEED_STRIDE = 104_729;
const APPROVED_SLOT_INDEX = 2;
const CHANGED_SLOT_INDEX = 5;
const SLOW_TARGET_NUMBER = 3;

function simulateEnds(
  roundCode: string,
  bowType: BowType,
  seed: number,
): EnteredEnd[] {
  const { ends, stages } = simulateSession({
    roundCode: getRoundForBow(roundCode, bowType).code,
    bowType,
    date: new Date(),
    spread: SPREAD_BY_BOW[bowType] * (0.8 + (seed % 7) / 10),
    seed: seed * SEED_STRIDE,
  });
  return ends.map(end => sortEndArrows(end, stages));
}

/** Enters every archer with an account and two guests, with the `referee` login appointed. */
async function startDemoCompetition(
  { logins, archers }: Demo,
  clubId: string,
  details: CompetitionDetails,
): Promise<CompetitionSetup> {
  const { members } = await logins.admin.call(getRoster, {
    params: { clubId },
  });
  const getMemberId = (account: DemoAccount): string =>
    members.find(({ userId }) => userId === account.userId)?.id ?? '';
  const competition = await setUpCompetition(logins.admin, clubId, details);
  for (const archer of [logins.athlete, ...archers, logins.beginner]) {
    await competition.addMember(getMemberId(archer), {
      bowType: archer.bowType,
    });
  }
  await competition.addGuest('Rhys Morgan');
  await competition.addGuest('Ingrid Solberg', { bowType: 'compound' });
  await competition.start([getMemberId(logins.referee)]);
  return competition;
}

/** Scores each card up to `getEndCount`, and rules on the first arrow of two of them. */
async function scoreCards(
  referee: DemoAccount,
  competition: CompetitionSetup,
  getEndCount: (entry: Entry) => number,
): Promise<void> {
  const { entries, roundCode } = await competition.getBoard();
  for (const entry of entries) {
    const params = { ...competition.params, entryId: entry.id };
    const ends = simulateEnds(
      roundCode,
      entry.bowType,
      entry.slotIndex + 1,
    ).slice(0, getEndCount(entry));
    for (const [endIndex, end] of ends.entries()) {
      await referee.call(submitEnd, { params, body: { ...end, endIndex } });
    }
    const oldScore = ends[0]?.arrows[0];
    if (
      oldScore &&
      [APPROVED_SLOT_INDEX, CHANGED_SLOT_INDEX].includes(entry.slotIndex)
    ) {
      const outcome =
        entry.slotIndex === APPROVED_SLOT_INDEX
          ? { newScore: oldScore, reason: 'Touches the line' }
          : {
              newScore: { value: oldScore.value - 1, isX: false },
              reason: 'Clear of the line',
            };
      await referee.call(resolveArrow, {
        params,
        body: {
          id: randomUUID(),
          endIndex: 0,
          arrowIndex: 0,
          oldScore,
          ...outcome,
        },
      });
    }
  }
}

/** Shoots every match up to the medal matches, which are left to try. */
async function shootMatches(
  referee: DemoAccount,
  params: { competitionId: string; bracketId: string },
): Promise<void> {
  const bracket = await referee.call(getBracket, { params });
  const match = resolveBracket(bracket).find(
    ({ matchNumber, result }) =>
      matchNumber > 1 && result && result.state !== 'decided',
  );
  if (!match?.result) {
    return;
  }
  const { matchNumber } = match;
  const { endIndex } = match.result;
  if (match.result.state === 'measuring') {
    await referee.call(callNearestArrow, {
      params,
      body: { matchNumber, endIndex, nearestSide: 0 },
    });
    return shootMatches(referee, params);
  }
  const { roundCode } = bracket.competition;
  for (const { entryId, seed } of match.competitors.filter(isArcher)) {
    const arrows =
      simulateEnds(roundCode, bracket.bowType, seed + 14 * matchNumber)[
        endIndex
      ]?.arrows ?? [];
    const scores = arrows.slice(
      0,
      getMatchStage(roundCode, bracket.bowType, endIndex).arrowsPerEnd,
    );
    await referee.call(submitMatchEnd, {
      params,
      body: { matchNumber, entryId, endIndex, scores },
    });
  }
  await shootMatches(referee, params);
}

async function seedClosedCompetition(
  demo: Demo,
  clubId: string,
): Promise<void> {
  const { admin, referee } = demo.logins;
  const competition = await startDemoCompetition(demo, clubId, {
    name: 'Club Championship',
    date: toCalendarDate(subDays(new Date(), 20)),
    roundCode: 'bray_i',
  });
  const { params } = competition;
  await scoreCards(referee, competition, () => Infinity);
  await competition.close();
  await admin.call(createBracket, {
    params,
    body: { ...RECURVE_OPEN, cutSize: 8, shootOffWinnerIds: [] },
  });
  for (const { id } of (await admin.call(listBrackets, { params })).brackets) {
    await shootMatches(referee, { ...params, bracketId: id });
  }
}

async function seedLiveCompetition(demo: Demo, clubId: string): Promise<void> {
  const competition = await startDemoCompetition(demo, clubId, {
    name: 'Ashdown Open',
    date: toCalendarDate(new Date()),
    roundCode: 'wa18',
  });
  await scoreCards(demo.logins.referee, competition, ({ slotIndex }) =>
    getTargetNumber(slotIndex) === SLOW_TARGET_NUMBER ? 5 : 7,
  );
  const [, neighbor] = (await competition.getBoard()).entries;
  if (neighbor) {
    await demo.logins.athlete.call(disputeArrow, {
      params: { ...competition.params, entryId: neighbor.id },
      body: { endIndex: 6, arrowIndex: 1 },
    });
  }
}

/** Requires the demo club. */
export async function seedCompetitions(demo: Demo): Promise<void> {
  for (const club of (await demo.logins.admin.call(listMyClubs)).clubs) {
    await seedClosedCompetition(demo, club.id);
    await seedLiveCompetition(demo, club.id);
  }
}

import { randomUUID } from 'node:crypto';
import type { AccountClient, ApiClient } from '../dev/server/apiClient';
import { setUpClub } from '../dev/server/clubSetup';
import {
  RECURVE_OPEN,
  setUpCompetition,
  type EntryParams,
} from '../dev/server/competitionSetup';
import type { EntryResult } from '../src/archery/competition/entry';
import { submitEnd } from '../src/contract/competitionCards';
import type { CompetitionDetails, Entry } from '../src/contract/competitions';
import type { Profile } from '../src/contract/users';
import { buildArrow } from './sessionFactory';

export function buildScore(label: string) {
  const { value, isX } = buildArrow(label);
  return { value, isX };
}

/** `labels` is a space-separated list, such as "X 10 M". */
export function buildScores(labels: string) {
  return labels.split(' ').map(buildScore);
}

export function buildEnd(labels: string, endIndex = 0, stageIndex = 0) {
  return {
    endIndex,
    stageIndex,
    arrows: labels.split(' ').map(label => buildArrow(label)),
  };
}

/** By default, on the first arrow of the first end. */
export function buildRuling(
  oldLabel: string,
  newLabel: string,
  { endIndex = 0, arrowIndex = 0 } = {},
) {
  return {
    id: randomUUID(),
    endIndex,
    arrowIndex,
    oldScore: buildScore(oldLabel),
    newScore: buildScore(newLabel),
    reason: 'Clear of the line',
  };
}

/** The name is also the id. Counts are 0 unless `result` sets them. */
export function buildEntry(
  name: string,
  result: Partial<EntryResult> = {},
  overrides: Partial<Entry> = {},
): Entry {
  return {
    ...RECURVE_OPEN,
    id: name,
    name,
    memberId: null,
    userId: null,
    slotIndex: 0,
    status: 'active',
    result: {
      total: 0,
      arrowCount: 60,
      endCount: 20,
      disputeCount: 0,
      xCount: 0,
      tenCount: 0,
      nineCount: 0,
      hitCount: 0,
      goldCount: 0,
      secondValueCount: 0,
      ...result,
    },
    ...overrides,
  };
}

export async function submitEnds(
  scorer: ApiClient,
  params: EntryParams,
  ends: string[],
  firstEndIndex = 0,
) {
  for (const [offset, labels] of ends.entries()) {
    await scorer.call(submitEnd, {
      params,
      body: buildEnd(labels, firstEndIndex + offset),
    });
  }
}

/** A club with an organizer, a referee, the archers Ana and Ben, and a viewer. */
export async function createCompetitionClub(
  createAccount: (profile: Partial<Profile>) => Promise<AccountClient>,
) {
  const owner = await createAccount({ displayName: 'Helen Marsh' });
  const club = await setUpClub(owner);
  const organizer = { ...owner, memberId: club.ownerMemberId };

  /** `role` is both the profile's and the club's. */
  async function addPerson(
    displayName: string,
    role: 'athlete' | 'referee' = 'athlete',
  ) {
    const account = await createAccount({ displayName, role });
    return { ...account, memberId: await club.addAccount(account, { role }) };
  }
  const referee = await addPerson('Emre Kaya', 'referee');
  const ana = await addPerson('Ana Silva');
  const ben = await addPerson('Ben Okoro');
  const viewer = await addPerson('Vera Lind');

  function createDraft(details?: Partial<CompetitionDetails>) {
    return setUpCompetition(organizer, club.clubId, details);
  }

  /** By default a WA 18 m, with Ana on 1A and Ben on 1B. */
  async function createLiveCompetition(details?: Partial<CompetitionDetails>) {
    const competition = await createDraft(details);
    const anaEntry = await competition.addMember(ana.memberId);
    const benEntry = await competition.addMember(ben.memberId);
    await competition.start([referee.memberId]);
    async function getEntry({ entryId }: EntryParams) {
      return (await competition.getBoard()).entries.find(
        ({ id }) => id === entryId,
      )!;
    }
    return { ...competition, anaEntry, benEntry, getEntry };
  }

  return {
    ...club,
    organizer,
    referee,
    ana,
    ben,
    viewer,
    addPerson,
    createDraft,
    createLiveCompetition,
  };
}

export type CompetitionClub = Awaited<ReturnType<typeof createCompetitionClub>>;

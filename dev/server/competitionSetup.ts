import { randomUUID } from 'node:crypto';
import {
  getClosingWarnings,
  type EntryCategory,
} from '../../src/archery/competition/entry';
import { enterMembers, putGuest } from '../../src/contract/competitionEntries';
import {
  closeCompetition,
  createCompetition,
  getBoard,
  setReferees,
  startCompetition,
  type Board,
  type CompetitionDetails,
} from '../../src/contract/competitions';
import type { ApiClient } from './apiClient';

export const RECURVE_OPEN: EntryCategory = {
  bowType: 'recurve',
  gender: 'open',
  ageGroup: 'adult',
};

export interface EntryParams {
  competitionId: string;
  entryId: string;
}

/** Runs a competition through the routes, for demo data, tests and benchmarks. Entries take slots in the order of the calls. */
export interface CompetitionSetup {
  params: { competitionId: string };
  addMember(
    memberId: string,
    category?: Partial<EntryCategory>,
  ): Promise<EntryParams>;
  addGuest(
    name: string,
    category?: Partial<EntryCategory>,
  ): Promise<EntryParams>;
  start(refereeMemberIds: string[]): Promise<void>;
  /** Accepts any warnings. */
  close(): Promise<void>;
  getBoard(): Promise<Board>;
}

export async function setUpCompetition(
  organizer: ApiClient,
  clubId: string,
  details: Partial<CompetitionDetails> = {},
): Promise<CompetitionSetup> {
  const { id } = await organizer.call(createCompetition, {
    params: { clubId },
    body: {
      name: 'Winter Open',
      date: '2027-01-15',
      roundCode: 'wa18',
      ...details,
    },
  });
  const params = { competitionId: id };
  const fetchBoard = (): Promise<Board> => organizer.call(getBoard, { params });

  return {
    params,
    getBoard: fetchBoard,
    async addMember(memberId, category) {
      await organizer.call(enterMembers, {
        params,
        body: { ...RECURVE_OPEN, ...category, memberIds: [memberId] },
      });
      const entry = (await fetchBoard()).entries.find(
        candidate => candidate.memberId === memberId,
      );
      if (!entry) {
        throw new Error(`memberId ${memberId} has no entry`);
      }
      return { ...params, entryId: entry.id };
    },
    async addGuest(name, category) {
      const entryParams = { ...params, entryId: randomUUID() };
      await organizer.call(putGuest, {
        params: entryParams,
        body: { ...RECURVE_OPEN, ...category, name },
      });
      return entryParams;
    },
    async start(memberIds) {
      await organizer.call(setReferees, { params, body: { memberIds } });
      await organizer.call(startCompetition, { params });
    },
    async close() {
      const { entries, roundCode } = await fetchBoard();
      await organizer.call(closeCompetition, {
        params,
        body: getClosingWarnings(entries, roundCode),
      });
    },
  };
}

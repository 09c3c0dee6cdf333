import type { Generated, JSONColumnType } from 'kysely';
import type { ArrowAddress } from '../../src/archery/competition/card';
import type {
  EntryCategory,
  EntryResult,
  EntryStatus,
} from '../../src/archery/competition/entry';
import type { MatchRecord } from '../../src/archery/competition/match';
import type { Arrow, ArrowScore } from '../../src/archery/session';
import type { RulingRequest } from '../../src/contract/competitionCards';
import type {
  CompetitionDetails,
  CompetitionStatus,
  Entry,
} from '../../src/contract/competitions';

interface ArrowColumns extends ArrowAddress {
  serial: Generated<number>;
  competitionId: string;
  entryId: string;
  faceCode: string;
  createdAt: string;
}

export interface CompetitionsTables {
  competitions: CompetitionDetails & {
    id: Generated<string>;
    clubId: string;
    status: Generated<CompetitionStatus>;
    revision: Generated<number>;
    reloadRevision: Generated<number>;
    startedAt: string | null;
    closedAt: string | null;
  };
  competitionReferees: { competitionId: string; memberId: string };
  competitionEntries: EntryCategory & {
    id: Generated<string>;
    competitionId: string;
    memberId: string | null;
    guestName: string | null;
    sessionId: Generated<string>;
    slotIndex: number;
    status: Generated<EntryStatus>;
    result: EntryResult;
    revision: Generated<number>;
  };
  /** A read-only view. */
  competitionArchers: Entry & {
    competitionId: string;
    sessionId: string;
    revision: number;
  };
  competitionEnds: {
    entryId: string;
    endIndex: number;
    stageIndex: number;
    arrows: JSONColumnType<Arrow[]>;
  };
  competitionDisputes: ArrowColumns & { score: ArrowScore };
  competitionRulings: ArrowColumns &
    RulingRequest & { matchNumber: number | null; refereeMemberId: string };
  competitionBrackets: EntryCategory & {
    id: Generated<string>;
    competitionId: string;
    seedEntryIds: string[];
  };
  competitionMatches: {
    bracketId: string;
    matchNumber: number;
    ends: JSONColumnType<MatchRecord['ends']>;
    calls: JSONColumnType<MatchRecord['calls']>;
  };
}

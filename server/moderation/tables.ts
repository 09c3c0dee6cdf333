import type { Generated, Selectable } from 'kysely';
import type { ReportReason, ReportTarget } from '../../src/contract/moderation';

export interface ModerationTables {
  termsAcceptances: { userId: string; acceptedAt: string };
  reports: {
    id: Generated<number>;
    /** Null once the reporter's account is deleted. */
    reporterId: string | null;
    reportedUserId: string;
    targetKind: ReportTarget['kind'];
    targetId: string;
    reason: ReportReason;
    reportedText: string;
    mediaId: string | null;
    createdAt: string;
    resolvedAt: string | null;
  };
}

export type ReportRow = Selectable<ModerationTables['reports']>;

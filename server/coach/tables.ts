import type { Generated, JSONColumnType } from 'kysely';
import type { CoachReply } from '../../src/contract/coach';

export interface CoachTables {
  coachReplies: {
    id: Generated<string>;
    sessionId: string;
    kind: CoachReply['kind'];
    content: JSONColumnType<CoachReply['content']>;
    createdAt: string;
  };
}

import type { Generated } from 'kysely';
import type { ReactionEmoji } from '../../src/contract/feed';

interface AuthoredColumns {
  serialNumber: Generated<number>;
  userId: string;
  createdAt: string;
}

/** Exactly one of the two is set. */
export interface AttachmentColumns {
  mediaId: string | null;
  sessionId: string | null;
}

export interface FeedTables {
  posts: AuthoredColumns &
    AttachmentColumns & {
      id: string;
      caption: string;
      /** Triggers maintain both counts. */
      reactionCount: Generated<number>;
      commentCount: Generated<number>;
    };
  stories: AuthoredColumns &
    AttachmentColumns & { id: string; expiresAt: string };
  comments: AuthoredColumns & { id: string; postId: string; text: string };
  reactions: AuthoredColumns & {
    /** Whichever of `postId` and `storyId` is set. */
    targetId: Generated<string>;
    postId: string | null;
    storyId: string | null;
    emoji: ReactionEmoji;
  };
}

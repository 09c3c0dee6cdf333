export interface ProfilesTables {
  follows: {
    followerId: string;
    followeeId: string;
    /** False while a private account has not answered the request. */
    isApproved: boolean;
    createdAt: string;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: string };
  /** Maintained by a trigger on `follows`. */
  followerCounts: { userId: string; followerCount: number };
  /** Maintained by a trigger on `users`. */
  nameSuffixes: { suffix: string; userId: string };
  profilePhotos: { userId: string; mediaId: string };
}

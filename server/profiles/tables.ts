export interface ProfilesTables {
  follows: {
    followerId: string;
    followeeId: string;
    /** False while a private account has not answered the request. */
    isApproved: boolean;
    createdAt: string;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: string };
  profilePhotos: { userId: string; mediaId: string };
}

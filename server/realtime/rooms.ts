/** Holds every socket of the user, on all devices. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getTokenRoom(tokenHash: string): string {
  return `token:${tokenHash}`;
}

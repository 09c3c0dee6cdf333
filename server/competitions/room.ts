import { joinCompetitionEvent } from '../../src/contract/competitionEvents';
import type { ServerContext } from '../context';
import { bindSocketEvent } from '../realtime/bindSocketEvent';
import { openScope } from './scope';

const ROOM_PREFIX = 'competition:';
const EVICTION_INTERVAL_MS = 15_000;

export function getCompetitionRoom(competitionId: string): string {
  return ROOM_PREFIX + competitionId;
}

export const joinRoomEvent = bindSocketEvent(
  joinCompetitionEvent,
  async ({ payload: { competitionId }, caller, socket }, { db, now }) => {
    const room = getCompetitionRoom(competitionId);
    if (!socket.rooms.has(room)) {
      await openScope(db, competitionId, caller.userId, now());
      await socket.join(room);
    }
    // The revision is read after the join, so that the socket receives every later one.
    const { competition } = await openScope(
      db,
      competitionId,
      caller.userId,
      now(),
    );
    return { revision: competition.revision };
  },
);

async function evictFromRoom(
  { db, io }: ServerContext,
  room: string,
  socketIds: string[],
): Promise<void> {
  const members = await db
    .selectFrom('competitions')
    .innerJoin('clubMembers', 'clubMembers.clubId', 'competitions.clubId')
    .select('userId')
    .where('competitions.id', '=', room.slice(ROOM_PREFIX.length))
    .execute();
  const memberUserIds = new Set(members.map(member => member.userId));
  for (const socketId of socketIds) {
    const socket = io.sockets.sockets.get(socketId);
    if (socket && !memberUserIds.has(socket.data.userId)) {
      await socket.leave(room);
    }
  }
}

/** Removes this process's sockets from the rooms of clubs that their users have left. */
export async function evictFormerMembers(
  context: ServerContext,
): Promise<void> {
  for (const [room, socketIds] of [...context.io.sockets.adapter.rooms]) {
    if (room.startsWith(ROOM_PREFIX)) {
      await evictFromRoom(context, room, [...socketIds]);
    }
  }
}

export function startEvictionChecks(context: ServerContext): NodeJS.Timeout {
  return setInterval(() => {
    evictFormerMembers(context).catch(error =>
      context.log.warn({ err: error }, 'Competition room eviction failed'),
    );
  }, EVICTION_INTERVAL_MS);
}

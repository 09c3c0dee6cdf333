import { sql } from 'kysely';
import { joinCompetitionEvent } from '../../src/contract/competitionEvents';
import type { ServerContext } from '../context';
import { bindSocketEvent } from '../realtime/bindSocketEvent';
import { openScope } from './scope';

const ROOM_PREFIX = 'competition:';
export const EVICTION_INTERVAL_MS = 15_000;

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

/** Removes this process's sockets from the rooms of clubs that their users have left. */
export async function evictFormerMembers({
  db,
  io,
}: ServerContext): Promise<void> {
  const subscriptions = [...io.sockets.sockets.values()].flatMap(socket =>
    [...socket.rooms]
      .filter(room => room.startsWith(ROOM_PREFIX))
      .map(room => ({ socket, room })),
  );
  if (subscriptions.length === 0) {
    return;
  }
  const { rows } = await sql<{ socketId: string; competitionId: string }>`
    select socket_id, competition_id
    from unnest(
      ${subscriptions.map(({ socket }) => socket.id)}::text[],
      ${subscriptions.map(({ socket }) => socket.data.userId)}::uuid[],
      ${subscriptions.map(({ room }) => room.slice(ROOM_PREFIX.length))}::uuid[]
    ) as subscription (socket_id, user_id, competition_id)
    where not exists (
      select from competitions join club_members using (club_id)
      where competitions.id = competition_id and club_members.user_id = subscription.user_id
    )
  `.execute(db);
  for (const { socketId, competitionId } of rows) {
    await io.sockets.sockets
      .get(socketId)
      ?.leave(getCompetitionRoom(competitionId));
  }
}

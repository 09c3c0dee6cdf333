import type { Socket } from 'socket.io';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { reportError } from '../http/errorHandler';
import { createRateLimit } from '../http/rateLimit';
import type { RateLimits } from '../limits';
import { authenticateSocket } from './handshake';
import { getTokenRoom, getUserRoom } from './rooms';

/** Authenticates and rate-limits each event, and dispatches it to its module. */
export function registerSocketHandlers(
  context: ServerContext,
  rateLimits: RateLimits,
): void {
  const { io, log, modules } = context;
  const boundEvents = modules.flatMap(({ socketEvents = [] }) => socketEvents);
  const countEvent = createRateLimit(rateLimits.accountEventsPerMinute);

  async function dispatchEvent(
    socket: Socket,
    name: unknown,
    payload: unknown,
  ): Promise<unknown> {
    const boundEvent = boundEvents.find(({ event }) => event.name === name);
    if (!boundEvent) {
      throw createNotFoundError('Event');
    }
    const caller = await authenticateSocket(context, socket);
    return boundEvent.handle({ payload, caller, socket }, context);
  }

  io.on('connection', socket => {
    socket.join([
      getUserRoom(socket.data.userId),
      getTokenRoom(socket.data.tokenHash),
    ]);

    socket.onAny(async (name: unknown, ...eventArguments: unknown[]) => {
      const lastArgument = eventArguments.at(-1);
      const acknowledge =
        typeof lastArgument === 'function' ? lastArgument : null;
      try {
        await countEvent(socket.data.userId);
        const data = await dispatchEvent(socket, name, eventArguments[0]);
        acknowledge?.({ data });
      } catch (error) {
        const { detail } = reportError(error, log);
        acknowledge?.({ error: detail });
      }
    });
  });
}

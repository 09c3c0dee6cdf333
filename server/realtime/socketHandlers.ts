import type { Socket } from 'socket.io';
import { authenticateToken, parseBearerToken } from '../auth/sessionTokens';
import type { ServerContext } from '../context';
import { createNotFoundError, createRateLimitError } from '../http/apiError';
import { reportError } from '../http/errorHandler';
import type { RateLimits } from '../limits';
import { getTokenRoom, getUserRoom } from './rooms';

const RATE_WINDOW_MS = 60_000;

function getHandshakeToken({ handshake }: Socket): string | undefined {
  const { token } = handshake.auth;
  return typeof token === 'string'
    ? token
    : parseBearerToken(handshake.headers.authorization);
}

/** Returns a function that counts one event and throws past `maxEventCount` in a window. */
function createEventLimiter(maxEventCount: number): () => void {
  let windowEndMs = 0;
  let eventCount = 0;
  return () => {
    const timeMs = performance.now();
    if (timeMs >= windowEndMs) {
      windowEndMs = timeMs + RATE_WINDOW_MS;
      eventCount = 0;
    }
    eventCount += 1;
    if (eventCount > maxEventCount) {
      throw createRateLimitError(Math.ceil((windowEndMs - timeMs) / 1000));
    }
  };
}

/** Authenticates each handshake and each event, and dispatches events to the modules. */
export function registerSocketHandlers(
  context: ServerContext,
  rateLimits: RateLimits,
): void {
  const { io, log, modules } = context;
  const boundEvents = modules.flatMap(({ socketEvents = [] }) => socketEvents);

  async function dispatchEvent(
    socket: Socket,
    name: unknown,
    payload: unknown,
  ): Promise<unknown> {
    const boundEvent = boundEvents.find(({ event }) => event.name === name);
    if (!boundEvent) {
      throw createNotFoundError('Event');
    }
    const caller = await authenticateToken(context, getHandshakeToken(socket));
    return boundEvent.handle({ payload, caller, socket }, context);
  }

  io.use(async (socket, next) => {
    try {
      const { userId, tokenHash } = await authenticateToken(
        context,
        getHandshakeToken(socket),
      );
      socket.data = { userId, tokenHash };
      next();
    } catch (error) {
      const { detail } = reportError(error, log);
      next(Object.assign(new Error(detail.key), { data: detail }));
    }
  });

  io.on('connection', socket => {
    socket.join([
      getUserRoom(socket.data.userId),
      getTokenRoom(socket.data.tokenHash),
    ]);
    const countEvent = createEventLimiter(rateLimits.socketEventsPerMinute);
    socket.onAny(async (name: unknown, ...eventArguments: unknown[]) => {
      const lastArgument = eventArguments.at(-1);
      const acknowledge =
        typeof lastArgument === 'function' ? lastArgument : null;
      try {
        countEvent();
        const data = await dispatchEvent(socket, name, eventArguments[0]);
        acknowledge?.({ data });
      } catch (error) {
        const { detail } = reportError(error, log);
        acknowledge?.({ error: detail });
      }
    });
  });
}

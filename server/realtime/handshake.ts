import proxyAddress from '@fastify/proxy-addr';
import type { Socket } from 'socket.io';
import type { Caller } from '../auth/caller';
import { authenticateToken, parseBearerToken } from '../auth/sessionTokens';
import type { ServerContext } from '../context';
import { createRateLimitError } from '../http/apiError';
import { reportError } from '../http/errorHandler';
import { createRateLimit } from '../http/rateLimit';
import { MAX_ACCOUNT_SOCKET_COUNT, type RateLimits } from '../limits';
import { getUserRoom } from './rooms';

const SOCKET_LIMIT_RETRY_AFTER_SECONDS = 60;

export function authenticateSocket(
  context: ServerContext,
  { handshake }: Socket,
): Promise<Caller> {
  const { token } = handshake.auth;
  return authenticateToken(
    context,
    typeof token === 'string'
      ? token
      : parseBearerToken(handshake.headers.authorization),
  );
}

/** Authenticates and rate-limits each handshake. WebSocket upgrades do not pass through Fastify's hooks. */
export function registerHandshakeCheck(
  context: ServerContext,
  rateLimits: RateLimits,
  trustedProxies: string[] = [],
): void {
  const { io, log } = context;
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  const countAccountHandshake = createRateLimit(
    rateLimits.accountHandshakesPerMinute,
  );
  const countAddressHandshake = createRateLimit(
    rateLimits.addressHandshakesPerMinute,
  );

  async function admitSocket(socket: Socket): Promise<void> {
    const { userId, tokenHash } = await authenticateSocket(
      context,
      socket,
    ).catch(async error => {
      await countAddressHandshake(proxyAddress(socket.request, isTrustedProxy));
      throw error;
    });
    await countAccountHandshake(userId);
    const socketCount =
      io.sockets.adapter.rooms.get(getUserRoom(userId))?.size ?? 0;
    if (socketCount >= MAX_ACCOUNT_SOCKET_COUNT) {
      throw createRateLimitError(SOCKET_LIMIT_RETRY_AFTER_SECONDS);
    }
    socket.data = { userId, tokenHash };
  }

  io.use(async (socket, next) => {
    try {
      await admitSocket(socket);
      next();
    } catch (error) {
      const { detail } = reportError(error, log);
      next(Object.assign(new Error(detail.key), { data: detail }));
    }
  });
}

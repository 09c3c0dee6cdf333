import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../auth/caller';
import { authenticateToken, parseBearerToken } from '../auth/sessionTokens';
import type { ServerContext } from '../context';
import type { RateLimits } from '../limits';
import { createUnauthorizedError } from './apiError';
import { createRateLimit } from './rateLimit';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function getCaller(request: FastifyRequest): Caller {
  if (!request.caller) {
    throw createUnauthorizedError();
  }
  return request.caller;
}

/** Authenticates and rate-limits every request before its body is read. */
export function registerAccessControl(
  app: FastifyInstance,
  context: ServerContext,
  rateLimits: RateLimits,
): void {
  const countAddressRequest = createRateLimit(
    rateLimits.addressRequestsPerMinute,
  );
  const countAccountRequest = createRateLimit(
    rateLimits.accountRequestsPerMinute,
  );

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    try {
      if (!request.is404 && !request.routeOptions.config.isPublic) {
        const token = parseBearerToken(request.headers.authorization);
        request.caller = await authenticateToken(context, token);
      }
    } finally {
      // A refused token counts against its address.
      await (request.caller
        ? countAccountRequest(request.caller.userId)
        : countAddressRequest(request.ip));
    }
  });
}

import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../auth/caller';
import { authenticateToken, parseBearerToken } from '../auth/sessionTokens';
import type { ServerContext } from '../context';
import type { RateLimits } from '../limits';
import { createRateLimitError, createUnauthorizedError } from './apiError';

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
export async function registerAccessControl(
  app: FastifyInstance,
  context: ServerContext,
  rateLimits: RateLimits,
): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  const countAddressRequest = app.createRateLimit({
    max: rateLimits.addressRequestsPerMinute,
  });
  const countAccountRequest = app.createRateLimit({
    max: rateLimits.accountRequestsPerMinute,
    keyGenerator: request => getCaller(request).userId,
  });

  async function enforceRateLimit(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const usage = request.caller
      ? await countAccountRequest(request)
      : await countAddressRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      reply.header('retry-after', usage.ttlInSeconds);
      throw createRateLimitError(usage.ttlInSeconds);
    }
  }

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    try {
      if (!request.is404 && !request.routeOptions.config.isPublic) {
        const token = parseBearerToken(request.headers.authorization);
        request.caller = await authenticateToken(context, token);
      }
    } finally {
      // A refused token counts against its address.
      await enforceRateLimit(request, reply);
    }
  });
}

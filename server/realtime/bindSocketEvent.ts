import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { SocketEvent } from '../../src/contract/socketEvent';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';

interface SocketRequest<Payload> {
  payload: Payload;
  caller: Caller;
  socket: Socket;
}

export interface BoundSocketEvent {
  event: SocketEvent;
  handle(
    request: SocketRequest<unknown>,
    context: ServerContext,
  ): Promise<unknown>;
}

/** Binds a contract event to its handler. The client's acknowledgment receives `{data}` or `{error}`. */
export function bindSocketEvent<E extends SocketEvent>(
  event: E,
  handleEvent: (
    request: SocketRequest<z.output<E['payload']>>,
    context: ServerContext,
  ) => Promise<z.output<E['response']>>,
): BoundSocketEvent {
  return {
    event,
    async handle(request, context): Promise<unknown> {
      const payload = parseInput<E['payload']>(
        event.payload,
        request.payload,
        'payload',
      );
      return event.response.parse(
        await handleEvent({ ...request, payload }, context),
      );
    },
  };
}

import type { z } from 'zod';
import type { ErrorDetail } from './common';

/** One Socket.IO event that a client emits and the server acknowledges. */
export interface SocketEvent {
  name: string;
  payload: z.ZodType;
  response: z.ZodType;
}

export type SocketAcknowledgment<E extends SocketEvent> =
  { data: z.output<E['response']> } | { error: ErrorDetail };

export function defineSocketEvent<E extends SocketEvent>(event: E): E {
  return event;
}

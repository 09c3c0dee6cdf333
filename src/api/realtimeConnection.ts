import { io } from 'socket.io-client';
import type { z } from 'zod';
import { errorDetailSchema } from '../contract/common';
import type {
  SocketAcknowledgment,
  SocketEvent,
} from '../contract/socketEvent';

const ACKNOWLEDGMENT_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_DELAY_MS = 3_000;
const TOKEN_REFUSAL_KEYS = ['errors.unauthorized', 'errors.accountSuspended'];

/** A connection that reconnects until it is closed. */
export interface RealtimeConnection {
  /** `name` is a broadcast's, `connect` or `disconnect`. */
  addListener<Payload>(
    name: string,
    listener: (payload: Payload) => void,
  ): void;
  /** Rejects if the connection drops or no acknowledgment arrives. */
  emitEvent<E extends SocketEvent>(
    event: E,
    payload: z.input<E['payload']>,
  ): Promise<SocketAcknowledgment<E>>;
  close(): void;
}

interface ConnectionOptions {
  baseUrl: string;
  token: string;
  onTokenRefused?(): void;
}

export function openRealtimeConnection({
  baseUrl,
  token,
  onTokenRefused,
}: ConnectionOptions): RealtimeConnection {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    auth: { token },
    ackTimeout: ACKNOWLEDGMENT_TIMEOUT_MS,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after a refused handshake or a disconnection by the server.
  socket.on('connect_error', (error: Error & { data?: unknown }) => {
    const refusal = errorDetailSchema.safeParse(error.data).data;
    if (refusal && TOKEN_REFUSAL_KEYS.includes(refusal.key)) {
      onTokenRefused?.();
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });

  return {
    addListener(name, listener) {
      socket.on(name, listener);
    },
    emitEvent: (event, payload) => socket.emitWithAck(event.name, payload),
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}

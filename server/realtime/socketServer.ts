import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { Server as SocketServer } from 'socket.io';
import { createPool } from '../database/connection';
import { INPUT_LIMITS } from '../limits';

/** One connection listens and one publishes, which keeps broadcasts in order. */
const ADAPTER_POOL_SIZE = 2;

/** The adapter replaces a dropped listener connection without releasing it, which would exhaust the pool. */
function releaseDroppedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
}

/** Attaches Socket.IO to `app`; closing `app` closes it. */
export async function createSocketServer(
  app: FastifyInstance,
  databaseUrl: string,
): Promise<SocketServer> {
  function logError(error: Error): void {
    app.log.warn({ err: error }, 'Socket.IO adapter failed');
  }
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logError);
  releaseDroppedClients(pool);
  // With one idle connection, the first to be acquired is always the adapter's listener.
  await pool.query('select 1');
  const io = new SocketServer(app.server, {
    adapter: createAdapter(pool, { errorHandler: logError }),
    // HTTP long-polling would require sticky sessions across processes.
    transports: ['websocket'],
    maxHttpBufferSize: INPUT_LIMITS.maxSocketMessageBytes,
    serveClient: false,
  });
  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    // This query queues behind pending broadcasts, which `pool.end` would discard.
    await pool.query('select 1').catch(logError);
    await io.close();
    await pool.end();
  });

  // The adapter has no ready event; its first connection drains once LISTEN has completed.
  const [listenerClient] = await once(pool, 'acquire');
  await once(listenerClient, 'drain');
  return io;
}

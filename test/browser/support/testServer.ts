import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../../dev/server/database';
import {
  startDevServer,
  type DevServer,
} from '../../../dev/server/startDevServer';

/** Runs `callback` with the real server on a temporary database and media directory. */
export async function runWithServer(
  callback: (server: DevServer) => Promise<void>,
  now = () => new Date(),
) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), 'linecutter-media-'),
  );
  const server = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory,
    port: 0,
    hasJobWorker: false,
    now,
  });
  try {
    await callback(server);
  } finally {
    await server.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }
}

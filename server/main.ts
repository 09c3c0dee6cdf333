import { createServer } from './createServer';
import { exitWithError } from './exitWithError';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function main(): Promise<void> {
  const { host, port, serverOptions } = readSettings(process.env);
  const server = await createServer(serverOptions);
  const shutdownSignal = waitForShutdownSignal();
  await server.app.listen({ host, port });
  server.startJobWorker();

  server.context.log.info({ signal: await shutdownSignal }, 'Shutting down');
  setTimeout(
    () =>
      exitWithError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
}

main().catch(exitWithError);

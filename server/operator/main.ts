import { createServer } from '../createServer';
import { exitWithError } from '../exitWithError';
import { readSettings } from '../settings';
import { runOperatorCommand } from './operatorCommand';

async function main(): Promise<void> {
  const { serverOptions } = readSettings(process.env);
  const server = await createServer({
    ...serverOptions,
    log: { level: 'warn', stream: process.stderr },
  });
  try {
    console.log(
      await runOperatorCommand(server.context, process.argv.slice(2)),
    );
  } finally {
    await server.close();
  }
}

main().catch(exitWithError);

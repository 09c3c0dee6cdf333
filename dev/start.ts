import { exitWithError } from '../server/exitWithError';
import { seedDemoData } from './demo/seedDemoData';
import { DEV_API_PORT, DEV_APP_PORT } from './ports';
import { createDatabase } from './server/database';
import { startDevServer } from './server/startDevServer';
import { viteConfig } from './vite.config';

async function startDevelopment(): Promise<void> {
  const server = await startDevServer({
    databaseUrl: await createDatabase(),
    port: Number(process.env.API_PORT ?? DEV_API_PORT),
    mediaDirectory: '.data/media',
  });
  await seedDemoData(server);

  // tsx would compile a static import of Vite, which breaks the code that Vite injects into pages.
  const { createServer: createViteServer } = await import('vite');
  const vite = await createViteServer({
    ...viteConfig,
    define: {
      ...viteConfig.define,
      LINECUTTER_API_URL: JSON.stringify(server.url),
    },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PORT ?? DEV_APP_PORT),
      warmup: { clientFiles: ['./main.ts'] },
    },
  });
  await vite.listen();
  console.log(`Linecutter is running at ${vite.resolvedUrls?.local[0]}`);
  console.log(`Its server is at ${server.url}`);
}

startDevelopment().catch(exitWithError);

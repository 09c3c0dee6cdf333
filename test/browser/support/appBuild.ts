import { viteConfig } from '../../../dev/vite.config';

/** Builds the browser app for production and serves it on a free port. */
export async function serveAppBuild(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  // tsx compiles a static import of Vite, which puts calls to its `__name` helper into the bundle.
  const { build, preview } = await import('vite');
  await build(viteConfig);
  const server = await preview({
    ...viteConfig,
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}

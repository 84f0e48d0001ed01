import path from 'node:path';

/** Builds the browser preview in production mode and serves it on a free loopback port. */
export async function startBuiltPreview(): Promise<{ url: string; close(): Promise<void> }> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, 'web/vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { url: `${server.resolvedUrls?.local[0]}app.html`, close: () => server.close() };
}

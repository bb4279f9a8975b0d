/** Serves the browser preview, and gives its address. Port 0 takes any free one. */
export async function startPreview(
  registryUrl: string,
  port: number,
): Promise<string> {
  const { createServer } = await import('vite');
  const preview = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    define: { 'import.meta.env.REGISTRY_URL': JSON.stringify(registryUrl) },
    server: { port, strictPort: true },
  });
  await preview.listen();
  return preview.resolvedUrls?.local[0] ?? `http://localhost:${port}/`;
}

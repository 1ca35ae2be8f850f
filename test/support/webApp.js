import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { runExpo } from '../../dev/commands/runExpo.js';
import { bindServer, closeServer } from '../../server/startServer.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/web', import.meta.url));

/** Exports the dev entry and serves it on loopback. SKIP_WEB_EXPORT=1 reuses the last export. */
export async function startWebApp(exportFlags = []) {
  if (!process.env.SKIP_WEB_EXPORT) {
    await runExpo('dev', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, ...exportFlags], {
      isQuiet: true,
    });
  }
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  const httpServer = createServer(app);
  return {
    url: await bindServer(httpServer, { host: '127.0.0.1', port: 0 }),
    stop: () => closeServer(httpServer),
  };
}

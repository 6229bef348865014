import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from '../../dev/server/environment';
import { listenOnFreePort } from '../../dev/server/network';

const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Builds the browser preview. `SKIP_EXPORT=1` reuses the last build while only tests change. */
export async function exportPreview(): Promise<void> {
  if (process.env.SKIP_EXPORT) {
    return;
  }
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
    { cwd: PREVIEW_DIRECTORY },
  );
}

export async function servePreview() {
  const server = createServer(sirv(EXPORT_DIRECTORY));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

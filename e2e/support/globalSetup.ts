import type { FullConfig } from '@playwright/test';

import { startTestServer, type TestServerOptions } from '../../dev/server/testServer';
import { exportPreview, servePreview } from './preview';

/** Starts the preview and the real server once, and passes their addresses to the workers. */
export default async function startServers({ metadata }: FullConfig) {
  await exportPreview();
  const apiServer = await startTestServer(metadata as TestServerOptions);
  const previewServer = await servePreview();
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_PUSHES_URL = apiServer.pushesUrl;
  process.env.E2E_PREVIEW_URL = previewServer.url;

  return async function stopServers() {
    previewServer.stop();
    await apiServer.stop();
  };
}

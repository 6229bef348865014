import { startTestServer } from '../../server/testServer';

export default async function startServer() {
  globalThis.contractServer = await startTestServer();
  process.env.CONTRACT_API_URL = globalThis.contractServer.url;
}

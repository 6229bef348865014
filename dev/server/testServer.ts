import { randomUUID } from 'node:crypto';

import {
  buildEmailRecorderCommand,
  buildPushRecorderCommand,
  buildRecorderEnvironment,
  WORKER_COMMAND,
} from './commands';
import { getServerEnvironment, replaceDatabase } from './environment';
import { findFreePort, waitUntilHealthy } from './network';
import { runServerModule, startServerProcess, stopProcess } from './processes';

/** Keeps the tests' queued tasks away from the worker of `npm run dev`. */
const TEST_REDIS_DATABASE = '1';

export interface Credentials {
  email: string;
  password: string;
}

export type Role = 'admin' | 'manager' | 'staff';

/** Two empty centers and a user per role. Staff belongs to the first center only. */
export interface TestOrganization {
  centers: [{ id: string; name: string }, { id: string; name: string }];
  users: Record<Role, Credentials>;
}

export interface TestServer {
  url: string;
  /** Lists the recorded pushes, if the server was started with `hasWorker`. */
  pushesUrl: string;
  createOrganization: () => Promise<TestOrganization>;
  stop: () => Promise<void>;
}

export interface TestServerOptions {
  hasDemoData?: boolean;
  /** Also starts the Celery worker and the email and push recorders. */
  hasWorker?: boolean;
}

export async function createTestOrganization(apiUrl: string): Promise<TestOrganization> {
  const response = await fetch(`${apiUrl}/test/organizations`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`POST /test/organizations must answer 200, got ${response.status}`);
  }
  return (await response.json()) as TestOrganization;
}

function buildTestEnvironment() {
  const defaults = getServerEnvironment();
  const databaseName = `lotwise_test_${randomUUID().replaceAll('-', '')}`;
  return {
    ...defaults,
    DATABASE_URL: replaceDatabase(defaults.DATABASE_URL, databaseName),
    REDIS_URL: replaceDatabase(defaults.REDIS_URL, TEST_REDIS_DATABASE),
  };
}

/** Starts the real server on a free port and a new database, which `stop` drops. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const [apiPort, smtpPort, pushPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const url = `http://127.0.0.1:${apiPort}`;
  const environment = { ...buildTestEnvironment(), ...buildRecorderEnvironment(smtpPort, pushPort) };
  runServerModule(options.hasDemoData ? 'dev.prepare' : 'dev.create_database', environment);

  const apiProcess = startServerProcess(
    `uvicorn dev.testing_app:create_testing_app --factory --port ${apiPort} --log-level warning`,
    environment,
  );
  const backgroundCommands = options.hasWorker
    ? [WORKER_COMMAND, buildEmailRecorderCommand(smtpPort), buildPushRecorderCommand(pushPort)]
    : [];
  const backgroundProcesses = backgroundCommands.map((command) =>
    startServerProcess(command, environment),
  );

  async function stop(): Promise<void> {
    await Promise.all([apiProcess, ...backgroundProcesses].map(stopProcess));
    runServerModule('dev.drop_database', environment);
  }

  try {
    await waitUntilHealthy(url, apiProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url,
    pushesUrl: `http://127.0.0.1:${pushPort}/pushes`,
    createOrganization: () => createTestOrganization(url),
    stop,
  };
}

import { randomUUID } from 'node:crypto';

import {
  buildEmailRecorderCommand,
  buildPushRecorderCommand,
  buildRecorderEnvironment,
  WORKER_COMMAND,
} from './commands';
import { getServerEnvironment } from './environment';
import { findFreePort, waitUntilHealthy } from './network';
import { runServerModule, startRedis, startServerProcess, stopProcess } from './processes';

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

function buildDatabaseEnvironment() {
  const environment = getServerEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = `/lotwise_test_${randomUUID().replaceAll('-', '')}`;
  return { ...environment, DATABASE_URL: databaseUrl.toString() };
}

/**
 * Starts the real server on a free port and a new database, which `stop` drops. It has a Redis of
 * its own, so that no other worker takes its tasks.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseEnvironment = buildDatabaseEnvironment();
  runServerModule(options.hasDemoData ? 'dev.prepare' : 'dev.create_database', databaseEnvironment);

  const [apiPort, redisPort, smtpPort, pushPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort(), findFreePort()]);
  const url = `http://127.0.0.1:${apiPort}`;
  const environment = {
    ...databaseEnvironment,
    ...buildRecorderEnvironment(smtpPort, pushPort),
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
  };
  const redisProcess = startRedis(redisPort);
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
    await stopProcess(redisProcess);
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

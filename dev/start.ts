/** `npm run dev`: prepares the demo database, then runs the server, Metro and the preview. */
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import {
  buildEmailRecorderCommand,
  buildPushRecorderCommand,
  buildRecorderEnvironment,
  EMAIL_DIRECTORY,
  WORKER_COMMAND,
} from './server/commands';
import {
  getServerEnvironment,
  PREVIEW_DIRECTORY,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './server/environment';
import { runServerModule } from './server/processes';

const API_PORT = Number(process.env.API_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const SMTP_PORT = Number(process.env.SMTP_PORT ?? 8025);
const PUSH_PORT = Number(process.env.PUSH_PORT ?? 8026);

/** The address at which a phone on the same network reaches this computer. */
const DEV_HOST = process.env.DEV_HOST ?? findNetworkAddress() ?? 'localhost';

const serverEnvironment = {
  ...getServerEnvironment(),
  ...buildRecorderEnvironment(SMTP_PORT, PUSH_PORT),
};

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function buildServerCommand(name: string, command: string) {
  return { name, command: `uv run ${command}`, cwd: SERVER_DIRECTORY, env: serverEnvironment };
}

function startProcesses() {
  const commands = [
    buildServerCommand(
      'api',
      `uvicorn dev.app:create_dev_app --factory --host 0.0.0.0 --port ${API_PORT} --reload`,
    ),
    buildServerCommand('worker', WORKER_COMMAND),
    buildServerCommand('email', buildEmailRecorderCommand(SMTP_PORT)),
    buildServerCommand('push', buildPushRecorderCommand(PUSH_PORT)),
    {
      name: 'preview',
      command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: PREVIEW_DIRECTORY,
    },
    {
      name: 'metro',
      command: `npx expo start --port ${METRO_PORT}`,
      cwd: PROJECT_DIRECTORY,
      env: {
        EXPO_PUBLIC_API_URL: `http://${DEV_HOST}:${API_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
      },
      // Expo draws its QR code only when it owns the terminal.
      raw: true,
    },
  ];
  return concurrently(commands, { killOthersOn: ['success', 'failure'], prefixColors: 'auto' });
}

function printAddresses(): void {
  console.log(`Browser preview  http://localhost:${PREVIEW_PORT}/?api=http://localhost:${API_PORT}
Phone (Expo Go)  exp://${DEV_HOST}:${METRO_PORT}
API              http://${DEV_HOST}:${API_PORT}/docs
Sent emails      ${path.join(SERVER_DIRECTORY, EMAIL_DIRECTORY)}
Sent pushes      http://localhost:${PUSH_PORT}/pushes

Ctrl-C stops everything.
`);
}

try {
  console.log('Preparing the development database...');
  console.log(runServerModule('dev.prepare', serverEnvironment));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
printAddresses();
startProcesses().result.catch(() => {
  process.exitCode = 1;
});

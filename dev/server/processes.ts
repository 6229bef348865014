import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { SERVER_DIRECTORY, type ServerEnvironment } from './environment';

function getSpawnOptions(environment: ServerEnvironment) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Runs a Python module of the server to its end and returns its standard output. */
export function runServerModule(moduleName: string, environment: ServerEnvironment): string {
  const { error, status, stdout, stderr } = spawnSync('uv', ['run', 'python', '-m', moduleName], {
    ...getSpawnOptions(environment),
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(`Cannot run uv, which the server needs: ${error.message}`);
  }
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return stdout;
}

/** Starts a long-running command in the server's virtual environment. */
export function startServerProcess(command: string, environment: ServerEnvironment) {
  return spawn('uv', ['run', ...command.split(' ')], {
    ...getSpawnOptions(environment),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Starts a Redis that keeps nothing on disk. */
export function startRedis(port: number) {
  return spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], { stdio: 'ignore' });
}

export function isRunning(childProcess: ChildProcess): boolean {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
  if (isRunning(childProcess)) {
    childProcess.kill();
    await once(childProcess, 'exit');
  }
}

import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');

export interface ServerEnvironment {
  DATABASE_URL: string;
  REDIS_URL: string;
  SECRET_KEY: string;
  LOG_LEVEL: string;
}

/** Returns the server's settings, defaulting to a local PostgreSQL and Redis. */
export function getServerEnvironment(): ServerEnvironment {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? 'postgresql:///lotwise_dev',
    REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
    SECRET_KEY: process.env.SECRET_KEY ?? 'development-only-secret-key-0123456789',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
  };
}

const path = require('node:path');

const project = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/dev/contract'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
};

/** Runs every contract test twice, so that the fake API cannot drift from the server. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...project, displayName: 'fake', globals: { CONTRACT_TARGET: 'fake' } },
    {
      ...project,
      displayName: 'server',
      globals: { CONTRACT_TARGET: 'server' },
      globalSetup: '<rootDir>/dev/contract/support/startServer.ts',
      globalTeardown: '<rootDir>/dev/contract/support/stopServer.ts',
    },
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Dependencies that resolve to ES modules under the React Native presets. */
const ES_MODULE_PACKAGES = '@formatjs|@reduxjs|immer|react-error-boundary|react-redux';

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/dev/contract/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};

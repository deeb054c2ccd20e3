const { availableParallelism } = require('node:os');
const phonePreset = require('./dev/testing/app/jest-preset');

// A test's file name says what it needs: `.tsx` renders React Native, `.emulator.` the backend.
const shared = {
  modulePathIgnorePatterns: ['<rootDir>/.local/', '/dist/package.json'],
};

const babelForNode = [
  'babel-jest',
  { presets: [['@babel/env', { targets: { node: 'current' } }], '@babel/typescript'] },
];

const onNode = {
  ...shared,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!llama-tokenizer-js/)'],
  transform: { '\\.[jt]sx?$': babelForNode },
};

const onPhone = {
  ...shared,
  ...phonePreset,
  // Server code that arranges a screen test uses `import()`, which the phone's Babel leaves to Metro.
  transform: { '/services/functions/.+\\.ts$': babelForNode, ...phonePreset.transform },
};

// Jest runs these once, and only if a test of such a project is among those to run.
const withBackend = {
  globalSetup: '<rootDir>/dev/testing/global-setup.ts',
  globalTeardown: '<rootDir>/dev/testing/global-teardown.ts',
};

module.exports = {
  testTimeout: 120_000,
  // Tests mostly wait for the one backend: two workers pay on two cores, and more than four swamp it.
  maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  projects: [
    { ...onNode, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    { ...onNode, ...withBackend, displayName: 'server', testMatch: ['**/*.emulator.test.ts'] },
    { ...onPhone, displayName: 'parts', testMatch: ['**/*.test.tsx', '!**/*.emulator.test.tsx'] },
    { ...onPhone, ...withBackend, displayName: 'screens', testMatch: ['**/*.emulator.test.tsx'] },
  ],
};

// A test's file name says what it needs: `.tsx` renders React Native, `.emulator.` the backend.
const shared = {
  roots: ['apps/mobile', 'packages', 'services', 'dev', 'tests'].map((root) => `<rootDir>/${root}`),
  modulePathIgnorePatterns: ['/dist/package.json'],
};

const onNode = {
  ...shared,
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      { presets: [['@babel/env', { targets: { node: 'current' } }], '@babel/typescript'] },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...onNode, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
  ],
};

const { haste, setupFiles, testEnvironment, transform } = require('@react-native/jest-preset');

const babel = ['babel-jest', { configFile: require.resolve('@showfinch/mobile/babel.config.js') }];
const images = Object.entries(transform).filter(([, name]) => name !== 'babel-jest');

/** What a Jest project needs to render the app with React Native's own components. */
module.exports = {
  haste,
  testEnvironment,
  resolver: require.resolve('./jest-resolver.js'),
  transform: { '\\.(m?js|tsx?)$': babel, ...Object.fromEntries(images) },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|lucide-react-native))',
  ],
  setupFiles: [...setupFiles, require.resolve('react-native-gesture-handler/jestSetup.js')],
  setupFilesAfterEnv: [require.resolve('./jest-setup.ts')],
};

const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// UI libraries and Auth take their phone builds. The rest take their Node builds: Firestore's phone
// build needs XMLHttpRequest, and the code that arranges a test is a Node program.
const PHONE_BUILDS = /react-native|^@react-navigation\/|^@firebase\/auth$/;

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    conditions: PHONE_BUILDS.test(request) ? options.conditions : ['node', 'require', 'default'],
    // Metro reads the sheet's source too, where the worklets plugin can find its worklets.
    packageFilter: (manifest) =>
      manifest.name === '@gorhom/bottom-sheet'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
    defaultResolver: (path, chained) =>
      reactNativeResolver(path, { ...chained, defaultResolver: options.defaultResolver }),
  });

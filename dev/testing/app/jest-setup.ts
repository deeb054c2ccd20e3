import { jest } from '@jest/globals';

// Listeners update the screens whenever the backend answers, which no `act` can enclose. With its
// own clean-up off, the testing library leaves this flag alone; `aPhone` cleans up instead.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// The library's own mock, as its docs advise: without a native view it never learns the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator touches a deprecated API as it loads, which would warn in every test file.
const warn = console.warn;
console.warn = (message: unknown, ...more: unknown[]): void => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...more);
};

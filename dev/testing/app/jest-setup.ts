import { jest } from '@jest/globals';

// Listeners update the screens whenever the backend answers, which no `act` can enclose. With its
// own clean-up off, the testing library leaves this flag alone; `aPhone` cleans up instead.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// On rare occasions the Firestore emulator fails a write because a listener has just gone. CI logs a
// failed screen test and tries it once more; on a developer's machine every failure counts.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// The library's own mock, as its docs advise: without a native view it never learns the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and the sheet warn of their own code, in every test that shows them.
const LIBRARY_WARNINGS =
  /InteractionManager has been deprecated|\[Reanimated\] Dependencies|scrollable node handle/;
const warn = console.warn;
console.warn = (message: unknown, ...more: unknown[]): void => {
  if (!LIBRARY_WARNINGS.test(String(message))) warn(message, ...more);
};

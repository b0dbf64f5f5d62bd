import '@testing-library/react-native/dont-cleanup-after-each';
import '../src/i18n';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

/** A screen can take several seconds to render on a busy machine with two cores. */
const ASYNC_QUERY_TIMEOUT_MS = 30_000;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

// The library's own cleanup first yields to the event loop, where timers update state outside `act`.
afterEach(cleanupAsync);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The ring's animation frames would update state outside `act`, so tests use its static variant.
jest.mock('react-native-circular-progress', () => ({
  AnimatedCircularProgress: jest.requireActual('react-native-circular-progress').CircularProgress,
}));

// The sheet and drawer libraries pass dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const LIBRARY_WARNING_PREFIXES = [
  // The drawer library imports a deprecated module.
  'InteractionManager has been deprecated',
  // The sheet library looks for a native view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PREFIXES.some(prefix => String(message).startsWith(prefix))) {
    logWarning(message, ...details);
  }
};

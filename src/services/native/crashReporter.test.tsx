import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: (crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const privateError = new TypeError('bea@example.com answered "digoxin"');
const sanitizedError = new Error('TypeError: no_code');
const defaultErrorHandler = jest.fn();
const libraryErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function createConfiguredReporter({ isCollectionEnabled = true } = {}) {
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }]);
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryErrorHandler);
    return { isCrashlyticsCollectionEnabled: isCollectionEnabled };
  });
  return createCrashReporter();
}

function ThrowingComponent(): never {
  throw privateError;
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
});

it('does not use Crashlytics without a Firebase config file', () => {
  jest.mocked(getApps).mockReturnValue([]);
  const crashReporter = createCrashReporter();
  crashReporter.setEnabled(true);

  crashReporter.recordError(privateError);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('records nothing before it is enabled', () => {
  createConfiguredReporter({ isCollectionEnabled: false }).recordError(privateError);

  expect(recordError).not.toHaveBeenCalled();
});

it('records the sanitized error once enabled', () => {
  const crashReporter = createConfiguredReporter({ isCollectionEnabled: false });
  crashReporter.setEnabled(true);

  crashReporter.recordError(privateError);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), sanitizedError);
});

it('records nothing after it is disabled', () => {
  const crashReporter = createConfiguredReporter();
  crashReporter.setEnabled(false);

  crashReporter.recordError(privateError);

  expect(recordError).not.toHaveBeenCalled();
});

it('deletes the crashes that were stored while collection was off', () => {
  createConfiguredReporter({ isCollectionEnabled: false }).setEnabled(true);

  expect(deleteUnsentReports).toHaveBeenCalledTimes(1);
});

it('keeps the crashes that were stored while collection was on', () => {
  createConfiguredReporter().setEnabled(true);

  expect(deleteUnsentReports).not.toHaveBeenCalled();
});

it("keeps an uncaught error from the library's handler", () => {
  createConfiguredReporter();

  ErrorUtils.getGlobalHandler()(privateError, true);

  expect(libraryErrorHandler).not.toHaveBeenCalled();
});

it('sanitizes a fatal error before it becomes a native crash', () => {
  createConfiguredReporter();

  ErrorUtils.getGlobalHandler()(privateError, true);

  expect(defaultErrorHandler.mock.calls).toEqual([[sanitizedError, true]]);
});

it('sanitizes an uncaught error that is not fatal', () => {
  createConfiguredReporter();

  ErrorUtils.getGlobalHandler()(privateError, false);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), sanitizedError);
});

it('sanitizes an unhandled rejection', () => {
  createConfiguredReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, privateError);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), sanitizedError);
});

it('sanitizes a render error that no boundary of the app catches', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const setWrapperProvider = jest.spyOn(AppRegistry, 'setWrapperComponentProvider');
  createConfiguredReporter();
  const [getWrapper] = setWrapperProvider.mock.lastCall;

  render(<ThrowingComponent />, { wrapper: getWrapper({}) });

  expect(defaultErrorHandler.mock.calls).toEqual([[sanitizedError, true]]);
});

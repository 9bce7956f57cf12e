import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

const error = Object.assign(
  new TypeError(
    'Cannot open https://maps.example.com/?q=Elm\n at 12 Elm Street',
  ),
  { code: 'EUNSPECIFIED', userInfo: { street: '12 Elm Street' } },
);

function expectRedactedError(reportedError) {
  expect(reportedError.message).toBe('TypeError EUNSPECIFIED');
  expect(reportedError.stack).toContain('crashReporter.test.ts');
  expect(reportedError.stack).not.toContain('redactError');
  expect(reportedError.stack).not.toContain('Elm');
  expect(reportedError).not.toHaveProperty('userInfo');
}

test('createCrashReporter starts Crashlytics before the first error', () => {
  const crashlytics = { name: 'crashlytics' };
  getApps.mockReturnValueOnce([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockReturnValueOnce(crashlytics);

  const crashReporter = createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);

  crashReporter.recordError(error);
  expect(recordError).toHaveBeenCalledWith(crashlytics, expect.any(Error));
  expectRedactedError(recordError.mock.lastCall[1]);
});

test('the global handler of Crashlytics receives redacted errors', () => {
  const crashlyticsHandler = jest.fn();
  getApps.mockReturnValueOnce([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {};
  });
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(error, true);
  ErrorUtils.getGlobalHandler()('12 Elm Street', false);

  const [[fatalError, isFatal], [thrownValue]] = crashlyticsHandler.mock.calls;
  expectRedactedError(fatalError);
  expect(isFatal).toBe(true);
  expect(thrownValue.message).toBe('Thrown value of type string');
});

test('createCrashReporter does not call Crashlytics without a Firebase app', () => {
  createCrashReporter().recordError(error);

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

const error = new Error('render failed');

test('createCrashReporter starts Crashlytics before the first error', () => {
  const crashlytics = { name: 'crashlytics' };
  getApps.mockReturnValueOnce([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockReturnValueOnce(crashlytics);

  const crashReporter = createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);

  crashReporter.recordError(error);
  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

test('createCrashReporter does not call Crashlytics without a Firebase app', () => {
  createCrashReporter().recordError(error);

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

export function createCrashReporter(): CrashReporter {
  // getCrashlytics installs the global error handlers. It throws in a build without a Firebase file.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  return {
    recordError: error => {
      if (crashlytics) {
        recordError(crashlytics, error);
      }
    },
  };
}

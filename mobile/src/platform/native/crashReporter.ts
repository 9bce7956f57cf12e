import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

const ERROR_CODE_PATTERN = /^[a-z_/-]+$/i;
const STACK_FRAME_PATTERN = /^ +at .+$/gm;

/** Keeps the name, code and stack frames. A message can quote a URL, an address or user input. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const code = 'code' in error ? String(error.code) : '';
  const summary = ERROR_CODE_PATTERN.test(code)
    ? `${error.name} ${code}`
    : error.name;
  const frames =
    error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [];
  return Object.assign(new Error(summary), {
    stack: [summary, ...frames].join('\n'),
  });
}

export function createCrashReporter(): CrashReporter {
  // getCrashlytics throws in a build without a Firebase file.
  if (getApps().length === 0) {
    return { recordError: () => undefined };
  }
  // getCrashlytics installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return { recordError: error => recordError(crashlytics, redactError(error)) };
}

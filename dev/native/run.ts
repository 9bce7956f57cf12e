import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { API_PORT, API_URL } from './apiUrl';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const METRO_CONFIG_PATH = path.join(import.meta.dirname, 'metro.config.cjs');

function startProcess(command: string, args: string[]): ChildProcess {
  return spawn(command, args, {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    stdio: 'inherit',
  });
}

function startCli(...args: string[]): ChildProcess {
  return startProcess(process.execPath, [CLI_PATH, ...args]);
}

async function waitForExit(child: ChildProcess): Promise<void> {
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${child.spawnargs.join(' ')} exited with ${String(child.exitCode ?? child.signalCode)}`,
    );
  }
}

async function assertApiIsRunning(): Promise<void> {
  const response = await fetch(`${API_URL}/health`).catch(() => null);
  if (!response?.ok) {
    throw new Error(
      `The dev API is not reachable at ${API_URL}. Run "npm run dev" in another terminal first.`,
    );
  }
}

async function launchAndroidApp(cliArgs: string[]): Promise<void> {
  await waitForExit(
    startCli(
      'run-android',
      '--no-packager',
      '--mode=stagingDebug',
      '--active-arch-only',
      ...cliArgs,
    ),
  );
  // Follows run-android, which starts an emulator when no device is connected.
  await waitForExit(
    startProcess('adb', ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]),
  );
}

async function launchIosApp(cliArgs: string[]): Promise<void> {
  await waitForExit(startCli('run-ios', '--no-packager', ...cliArgs));
}

/** Serves the dev entry with Metro until interrupted, and installs and opens a debug build. */
async function runNativeApp([platform, ...cliArgs]: string[]): Promise<void> {
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(
      `platform must be android or ios, received ${String(platform)}`,
    );
  }
  await assertApiIsRunning();

  const launchApp = platform === 'android' ? launchAndroidApp : launchIosApp;
  // Metro's cache key does not include the env file's values.
  const metro = startCli(
    'start',
    '--reset-cache',
    `--config=${METRO_CONFIG_PATH}`,
  );
  try {
    await Promise.all([waitForExit(metro), launchApp(cliArgs)]);
  } finally {
    metro.kill();
  }
}

try {
  await runNativeApp(process.argv.slice(2));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}

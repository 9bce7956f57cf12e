import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const ROOT_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

/** Resolves to stdout. Rejects when the exit code is not 0. */
export async function runCommand(file, commandArguments) {
  const { stdout } = await promisify(execFile)(file, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ENVFILE: '.env.example' },
  });
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native', scriptPath),
    ...scriptArguments,
  ]);
}

export async function createOutputDirectory(context) {
  const directory = await mkdtemp(path.join(tmpdir(), 'noonplate-release-'));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

export async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, vi } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import type { App } from '../../src/http/types';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
export const WAIT_OPTIONS = { timeout: 40_000 };

/** Builds the server into `directory` and links only its production dependencies, so no other import resolves. */
export async function installProductionBuild(directory: string) {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/build.ts', join(directory, 'server/dist')],
    { cwd: SERVER_DIRECTORY },
  );
  for (const path of ['package.json', 'data'])
    await cp(join(SERVER_DIRECTORY, path), join(directory, 'server', path), {
      recursive: true,
    });
  for (const name of Object.keys(manifest.dependencies)) {
    if (name.startsWith('@noonplate/')) continue;
    const packagePath = ['.', '..']
      .map(parent => join(SERVER_DIRECTORY, parent, 'node_modules', name))
      .find(existsSync);
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(packagePath, linkPath, 'junction');
  }
}

/** The process inherits no environment variable and ends with the test. */
export function spawnEntryPoint(
  directory: string,
  environment: NodeJS.ProcessEnv,
  [entryPoint, ...commandArguments]: string[],
) {
  const child = spawn(
    process.execPath,
    [`server/dist/${entryPoint}.js`, ...commandArguments],
    { cwd: directory, env: environment },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  const waitForLogEntry = (message: string) =>
    vi.waitFor(() => {
      expect(output).toContain(message);
      return JSON.parse(
        output.split('\n').find(line => line.includes(message)),
      );
    }, WAIT_OPTIONS);
  return { child, result, waitForLogEntry };
}

/** Implements `inject` over HTTP, so that the API client and the fixtures work against another process. */
export function createHttpAdapter(baseUrl: string) {
  return {
    async inject({ method, url, headers, payload }) {
      const response = await fetch(baseUrl + url, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(payload),
      });
      const text = await response.text();
      return {
        statusCode: response.status,
        headers: Object.fromEntries(response.headers),
        json: () => JSON.parse(text),
      };
    },
  } as unknown as App;
}

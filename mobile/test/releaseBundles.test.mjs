import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

const ALLOWED_SOURCE_PATTERN = /^(mobile|contracts|node_modules)\//;
const TYPEBOX_SOURCE_PATTERN = /node_modules\/(@sinclair\/)?typebox\//;
const TEST_CARD_PATTERN = /4000[ -]?0000[ -]?0000[ -]?0002|(4242[ -]?){4}/;

/** Returns the bundle's code and its source paths, relative to the repository root. */
async function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await promisify(execFile)(
    process.execPath,
    [
      CLI_PATH,
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      // The Gradle and Xcode builds also pass an unminified bundle to Hermes.
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, ENVFILE: '.env.example' } },
  );

  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return {
    code: await readFile(bundlePath, 'utf8'),
    sourcePaths: sources
      // Metro's generated modules, such as __prelude__, have no path.
      .filter(source => path.isAbsolute(source))
      .map(source =>
        path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
      ),
  };
}

for (const platform of ['ios', 'android']) {
  test(`${platform} release bundle`, async context => {
    const outputDirectory = await mkdtemp(
      path.join(tmpdir(), 'noonplate-bundle-'),
    );
    context.after(() => rm(outputDirectory, { recursive: true }));
    const { code, sourcePaths } = await buildReleaseBundle(
      platform,
      outputDirectory,
    );

    await context.test('contains the app and one copy of React', () => {
      assert.ok(sourcePaths.includes('mobile/src/App.tsx'));
      assert.deepEqual(
        sourcePaths.filter(source =>
          source.endsWith('node_modules/react/index.js'),
        ),
        ['node_modules/react/index.js'],
      );
    });

    await context.test(
      'contains no source from the dev or server workspace',
      () => {
        assert.deepEqual(
          sourcePaths.filter(source => !ALLOWED_SOURCE_PATTERN.test(source)),
          [],
        );
      },
    );

    await context.test('contains no TypeBox source', () => {
      assert.deepEqual(
        sourcePaths.filter(source => TYPEBOX_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    await context.test('contains no test card number', () => {
      assert.equal(TEST_CARD_PATTERN.exec(code)?.[0], undefined);
    });
  });
}

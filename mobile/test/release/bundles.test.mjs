import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import {
  createOutputDirectory,
  MODULES_DIRECTORY,
  readJson,
  ROOT_DIRECTORY,
  runCommand,
  runReactNativeScript,
} from './commands.mjs';
import { findUnsupportedApis } from './hermesApis.mjs';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const APP_SOURCE_PATTERN =
  /^(mobile\/(?!test\/)|contracts\/src\/|node_modules\/)/;
const SERVER_SOURCE_PATTERN =
  /^(server\/(?!test\/)|contracts\/src\/)|^node_modules\/(date-fns|es-toolkit|kysely|libphonenumber-js|typebox)\//;
const TYPEBOX_SOURCE_PATTERN = /node_modules\/(@sinclair\/)?typebox\//;
const TEST_DATA_PATTERNS = [
  /[fF]ake(PaymentGateway|Push|SmsSender|Clock|Card)/,
  /4000[ -]?0000[ -]?0000[ -]?0002|(4242[ -]?){4}/,
  /noonplate-dev-password/,
  /\b(admin|chef|courier|customer)[\w.-]*@example\.com/,
];

/** Each `sourcePath` is relative to the repository root. */
async function readBundle(bundlePath) {
  const { sources, sourcesContent } = await readJson(`${bundlePath}.map`);
  return {
    code: await readFile(bundlePath, 'utf8'),
    sources: sources.flatMap((source, index) => {
      // Metro's generated modules have no file.
      if (/^(__prelude__|require-)/.test(source)) {
        return [];
      }
      const sourcePath = path
        .relative(ROOT_DIRECTORY, path.resolve(bundlePath, '..', source))
        .replaceAll(path.sep, '/');
      return { sourcePath, content: sourcesContent[index] ?? '' };
    }),
  };
}

function assertNoTestData({ code, sources }, allowedSourcePattern) {
  assert.deepEqual(
    sources
      .map(({ sourcePath }) => sourcePath)
      .filter(sourcePath => !allowedSourcePattern.test(sourcePath)),
    [],
  );
  assert.deepEqual(
    TEST_DATA_PATTERNS.flatMap(pattern => pattern.exec(code)?.[0] ?? []),
    [],
  );
}

function buildAppBundle(platform, bundlePath) {
  return runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // The Gradle and Xcode builds also pass an unminified bundle to Hermes.
    '--minify=false',
    // Both platforms build concurrently.
    `--max-workers=${Math.ceil(availableParallelism() / 2)}`,
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

describe('release bundles', { concurrency: true }, () => {
  for (const platform of ['ios', 'android']) {
    test(platform, async context => {
      const outputDirectory = await createOutputDirectory(context);
      const bundlePath = path.join(outputDirectory, 'index.bundle');
      await buildAppBundle(platform, bundlePath);
      const bundle = await readBundle(bundlePath);
      const sourcePaths = bundle.sources.map(({ sourcePath }) => sourcePath);

      await context.test('compiles to at most 6 MB of bytecode', async () => {
        const bytecodePath = `${bundlePath}.hbc`;
        // -output-source-map, a default of the Gradle build, moves debug information out of the bytecode.
        await runCommand(HERMESC_PATH, [
          '-emit-binary',
          '-O',
          '-w',
          '-output-source-map',
          `-out=${bytecodePath}`,
          bundlePath,
        ]);
        const { size } = await stat(bytecodePath);
        context.diagnostic(`${platform} bytecode: ${size} bytes`);
        assert.ok(
          size <= MAX_BYTECODE_BYTES,
          `bytecode size must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
        );
      });

      await context.test('contains the app and one copy of React', () => {
        assert.ok(sourcePaths.includes('mobile/src/App.tsx'));
        assert.deepEqual(
          sourcePaths.filter(source =>
            source.endsWith('node_modules/react/index.js'),
          ),
          ['node_modules/react/index.js'],
        );
      });

      await context.test('contains no TypeBox source', () => {
        assert.deepEqual(
          sourcePaths.filter(source => TYPEBOX_SOURCE_PATTERN.test(source)),
          [],
        );
      });

      await context.test('contains no fake, test card or test login', () => {
        assertNoTestData(bundle, APP_SOURCE_PATTERN);
      });

      await context.test('references no API that Hermes lacks', () => {
        assert.deepEqual(findUnsupportedApis(bundle.sources), []);
      });
    });
  }

  test('server contains no fake, test card or test login', async () => {
    const serverDirectory = path.join(ROOT_DIRECTORY, 'server');
    await runCommand(process.execPath, [
      '--import=tsx',
      path.join(serverDirectory, 'scripts/build.ts'),
    ]);
    for (const fileName of ['main.js', 'cli.js']) {
      assertNoTestData(
        await readBundle(path.join(serverDirectory, 'dist', fileName)),
        SERVER_SOURCE_PATTERN,
      );
    }
  });
});

test('every test data pattern matches the dev workspace', async () => {
  const contents = await Promise.all(
    ['seed/accounts.ts', 'client/testCards.ts', 'client/fakePush.ts'].map(
      filePath => readFile(path.join(ROOT_DIRECTORY, 'dev', filePath), 'utf8'),
    ),
  );
  for (const pattern of TEST_DATA_PATTERNS) {
    assert.match(contents.join('\n'), pattern);
  }
});

test('findUnsupportedApis ignores comments and supported APIs', () => {
  const content = `// Intl.Segmenter
    new Intl.NumberFormat(); new Intl.ListFormat(); items.toSorted();`;
  assert.deepEqual(findUnsupportedApis([{ sourcePath: 'a.ts', content }]), [
    'a.ts: Intl.ListFormat',
    'a.ts: .toSorted',
  ]);
});

import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  createOutputDirectory,
  MOBILE_DIRECTORY,
  MODULES_DIRECTORY,
  readJson,
  runReactNativeScript,
} from './commands.mjs';

const manifest = await readJson(path.join(MOBILE_DIRECTORY, 'package.json'));
const nativePackageNames = Object.keys(manifest.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(path.join(MODULES_DIRECTORY, name)).includes('android'),
);

test('autolinking finds every native dependency on both platforms', async () => {
  const { project, dependencies } = JSON.parse(
    await runReactNativeScript('cli.js', ['config']),
  );

  assert.equal(project.android.applicationId, 'com.noonplate.app');
  assert.ok(nativePackageNames.includes('react-native-vision-camera'));
  assert.deepEqual(
    nativePackageNames.filter(name => {
      const platforms = dependencies[name]?.platforms;
      return !platforms?.ios?.podspecPath || !platforms.android?.sourceDir;
    }),
    [],
  );
});

test('codegen generates every declared spec on both platforms', async context => {
  const outputDirectory = await createOutputDirectory(context);
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);

  const fileNames = readdirSync(outputDirectory, { recursive: true }).map(
    filePath => path.basename(filePath),
  );
  const manifests = await Promise.all(
    nativePackageNames.map(name =>
      readJson(path.join(MODULES_DIRECTORY, name, 'package.json')),
    ),
  );
  const expectedFileNames = manifests
    .flatMap(({ codegenConfig }) => codegenConfig ?? [])
    .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
    .flatMap(({ name, type }) =>
      type === 'components'
        ? [name]
        : [`${name}-generated.mm`, `${name}-generated.cpp`],
    );
  assert.ok(expectedFileNames.includes('rnscreens-generated.mm'));
  assert.deepEqual(
    expectedFileNames.filter(fileName => !fileNames.includes(fileName)),
    [],
  );
});

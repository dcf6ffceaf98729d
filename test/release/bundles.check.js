import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {EXPO_CLI, OFFLINE_EXPO_ENV} from '../../dev/expo.js';

/** Exports the production app, and lists the files of ours that went into it. */
const bundledFiles = platform => {
  const folder = `dist/${platform}`;
  execFileSync(
    process.execPath,
    [
      EXPO_CLI,
      'export',
      '-p',
      platform,
      '--output-dir',
      folder,
      '--source-maps',
    ]
      // Hermes has no compiler for Linux on Arm.
      .concat(process.arch === 'arm64' ? ['--no-bytecode'] : []),
    {
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENV,
        EXPO_PUBLIC_API_URL: 'https://api.cidou.example',
      },
    },
  );
  return readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.map'))
    .flatMap(file => JSON.parse(readFileSync(join(folder, file))).sources)
    .filter(source => !source.includes('node_modules'));
};

const PLATFORM_FOLDERS = {ios: 'native', android: 'native', web: 'browser'};

for (const [platform, folder] of Object.entries(PLATFORM_FOLDERS)) {
  test(`the ${platform} bundle holds the ${folder} platform and no stand-in`, () => {
    const files = bundledFiles(platform);
    assert.deepEqual(
      files.filter(file => /^\/src\/platform\/\w+\/index.js$/.test(file)),
      [`/src/platform/${folder}/index.js`],
    );
    assert.deepEqual(
      files.filter(file => /^\/(dev|test|server|pack-builder)\//.test(file)),
      [],
    );
  });
}

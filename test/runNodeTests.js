// Node 20's test runner takes no patterns, and would run src/ and every helper.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const files = ['core', 'server', 'pack-builder', 'dev', 'test'].flatMap(
  folder =>
    readdirSync(folder, {recursive: true})
      .filter(file => file.endsWith('.test.js'))
      .map(file => join(folder, file)),
);

const {status} = spawnSync(
  process.execPath,
  [
    '--import',
    './server/register.js',
    '--test',
    '--test-reporter=spec',
    ...files,
  ],
  {stdio: 'inherit'},
);
process.exitCode = status ?? 1;

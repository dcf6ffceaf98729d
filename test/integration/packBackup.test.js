import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';
import {extract} from 'tar';

const require = createRequire(import.meta.url);
const {compileModsAsync} = require('expo/config-plugins');
const {expo: appConfig} = require('../../app.json');
const withPackBackupExclusion = require('../../plugins/withPackBackupExclusion.cjs');

const PREBUILD_TEMPLATE = join(
  dirname(require.resolve('expo/package.json')),
  'template.tgz',
);

let projectRoot;

beforeEach(async () => {
  projectRoot = mkdtempSync(join(tmpdir(), 'cidou-prebuild-'));
  await extract({file: PREBUILD_TEMPLATE, cwd: projectRoot, strip: 1});
});

afterEach(() => rmSync(projectRoot, {recursive: true}));

/** Applies the plugin to Expo's project template and returns AppDelegate.swift. */
const applyPlugin = async () => {
  const config = withPackBackupExclusion({name: 'HelloWorld', slug: 'test'});
  await compileModsAsync(config, {projectRoot, platforms: ['ios']});
  return readFileSync(
    join(projectRoot, 'ios/HelloWorld/AppDelegate.swift'),
    'utf8',
  );
};

test('the iOS plugin excludes Documents/packs from backups at launch', async () => {
  assert.match(
    await applyPlugin(),
    /didFinishLaunchingWithOptions.*\.documentDirectory.*"packs".*isExcludedFromBackup = true.*return super\.application\(application, didFinishLaunchingWithOptions/s,
  );
});

test('the iOS plugin is idempotent', async () => {
  const firstResult = await applyPlugin();
  assert.equal(await applyPlugin(), firstResult);
});

test('app.json enables the iOS plugin', () => {
  assert.ok(
    appConfig.plugins.includes('./plugins/withPackBackupExclusion.cjs'),
  );
});

test('app.json disables Android cloud backups', () => {
  assert.equal(appConfig.android.allowBackup, false);
});

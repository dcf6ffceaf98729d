import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildIfStale, builderFingerprint} from '../../dev/packFreshness.js';
import {readFolders} from '../../pack-builder/settings.js';
import {sha256} from '../../pack-builder/sha256.js';

const {cacheDirectory} = readFolders();
const SOURCES_MODULE = new URL('packSources.js', import.meta.url);

const build = async directory => {
  const {syntheticVoice} = await import('../../dev/voice/index.js');
  const {buildPack} = await import('../../pack-builder/buildPack.js');
  const {readTestSources} = await import('./packSources.js');
  return buildPack({
    sources: readTestSources(),
    voice: syntheticVoice(),
    directory,
    cacheDirectory,
  });
};

/**
 * A small pack from the real builder, as `{directory, file, manifest}`. Every
 * test process shares it, so copy it before changing it.
 */
export const buildTestPack = () => {
  const inputs = sha256(builderFingerprint() + readFileSync(SOURCES_MODULE));
  const directory = path.join(
    cacheDirectory,
    'test-packs',
    inputs.slice(0, 12),
  );
  return buildIfStale({directory, inputs, build: () => build(directory)});
};

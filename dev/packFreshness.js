import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {sha256} from '../pack-builder/sha256.js';
import {currentPack} from '../pack-builder/write/publish.js';

const ROOT = path.join(import.meta.dirname, '..');
const STAMP_FILE = '.inputs';
const LOCK_RETRY_MS = 200;

const INPUT_FOLDERS = [
  'pack-builder',
  'dev/voice',
  'core/pack',
  'core/pinyin',
  'core/search',
  'core/segmentation',
  'core/speech',
  'core/handwriting',
];
const INPUT_PACKAGES = [
  'hanzi',
  'hanzi-writer-data',
  '@node-rs/jieba',
  'opencc-js',
  'pinyin-pro',
];

/** A hash of the builder's code, our content and the data packages' versions. */
export const builderFingerprint = () => {
  const files = [
    ...INPUT_FOLDERS.filter(folder =>
      existsSync(path.join(ROOT, folder)),
    ).flatMap(folder =>
      readdirSync(path.join(ROOT, folder), {recursive: true})
        .filter(name => /(?<!\.test)\.(js|json|tsv)$/.test(name))
        .map(name => path.join(folder, name)),
    ),
    ...INPUT_PACKAGES.map(name => `node_modules/${name}/package.json`),
  ];
  return sha256(
    files
      .sort()
      .map(file => file + sha256(readFileSync(path.join(ROOT, file))))
      .join(),
  );
};

// SQLite's file lock ends with its process, so a killed build blocks nobody.
const withLock = async (file, work) => {
  const lock = new Database(file, {timeout: 0});
  try {
    while (!lock.inTransaction) {
      try {
        lock.exec('BEGIN EXCLUSIVE');
      } catch (error) {
        if (error.code !== 'SQLITE_BUSY') {
          throw error;
        }
        await setTimeout(LOCK_RETRY_MS * (1 + Math.random()));
      }
    }
    return await work();
  } finally {
    lock.close();
  }
};

/** Removes superseded packs and the workspaces of interrupted builds. */
const removeStaleOutputs = ({directory, file}) => {
  for (const name of readdirSync(directory)) {
    const isOutput = name.endsWith('.sqlite') || name.startsWith('.building-');
    if (isOutput && name !== path.basename(file)) {
      rmSync(path.join(directory, name), {recursive: true});
    }
  }
};

/** Calls `build`, under an inter-process lock, unless the pack in `directory` has the same `inputs`. */
export const buildIfStale = ({directory, inputs, build}) => {
  mkdirSync(directory, {recursive: true});
  const stampFile = path.join(directory, STAMP_FILE);
  const formatStamp = pack => `${inputs} ${pack.manifest.sha256}`;

  return withLock(path.join(directory, '.lock'), async () => {
    const current = currentPack(directory);
    if (
      current &&
      existsSync(stampFile) &&
      readFileSync(stampFile, 'utf8') === formatStamp(current)
    ) {
      return current;
    }
    const built = await build();
    writeFileSync(stampFile, formatStamp(built));
    removeStaleOutputs(built);
    return built;
  });
};

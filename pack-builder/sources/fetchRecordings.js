import {execFile} from 'node:child_process';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {BuildError} from '../BuildError.js';
import {sha256} from '../sha256.js';

const GIT_SETTINGS = {
  GIT_TERMINAL_PROMPT: '0',
  GIT_HTTP_LOW_SPEED_LIMIT: '1000',
  GIT_HTTP_LOW_SPEED_TIME: '60',
  // A git hook sets these, and they would point our commands at its repository.
  GIT_DIR: undefined,
  GIT_WORK_TREE: undefined,
  GIT_INDEX_FILE: undefined,
};
const PROGRESS_EVERY_MS = 5000;

/** Returns one SHA-256 over the names and contents of the MP3 files in `subdirectories`. */
export const computeRecordingsHash = (root, subdirectories) => {
  const lines = subdirectories
    .filter(subdirectory => existsSync(path.join(root, subdirectory)))
    .flatMap(subdirectory =>
      readdirSync(path.join(root, subdirectory)).map(
        name => `${subdirectory}/${name}`,
      ),
    )
    .filter(file => file.endsWith('.mp3'))
    .map(
      file =>
        `${file.normalize()} ${sha256(readFileSync(path.join(root, file)))}`,
    );
  return sha256(lines.sort().join('\n'));
};

const removeDirectory = directory =>
  rm(directory, {recursive: true, force: true});

const checkOutSparsely = async (pin, cwd, onProgress) => {
  const git = (...args) =>
    promisify(execFile)('git', args, {
      cwd,
      env: {...process.env, ...GIT_SETTINGS},
    });
  await git('init', '--quiet');
  await git('remote', 'add', 'origin', pin.repository);
  await git('sparse-checkout', 'set', ...pin.paths);
  await git('fetch', '--depth=1', '--filter=blob:none', 'origin', pin.commit);

  // The files arrive during the checkout, which shows progress only on a terminal.
  const reportSize = async () => {
    const {stdout} = await git('count-objects', '-v');
    const sizes = [...stdout.matchAll(/^size\S*: (\d+)/gm)];
    onProgress({
      receivedBytes: sizes.reduce((sum, [, kib]) => sum + kib * 1024, 0),
    });
  };
  const timer = setInterval(
    () => reportSize().catch(() => {}),
    PROGRESS_EVERY_MS,
  );
  await git('checkout', '--quiet', pin.commit).finally(() =>
    clearInterval(timer),
  );
};

/** Checks out `pin.paths` of `pin.commit`, unless the cached copy matches `pin.sha256`. */
export const fetchRecordings = async (
  pin,
  {directory, onProgress = () => {}},
) => {
  const target = path.join(directory, pin.directory);
  if (computeRecordingsHash(target, pin.paths) === pin.sha256) {
    return;
  }
  const partial = `${target}.part`;
  try {
    onProgress({receivedBytes: 0});
    await removeDirectory(partial);
    await mkdir(partial, {recursive: true});
    await checkOutSparsely(pin, partial, onProgress);
    const actualHash = computeRecordingsHash(partial, pin.paths);
    if (actualHash !== pin.sha256) {
      throw new Error(`the checksum is ${actualHash}, expected ${pin.sha256}`);
    }
    await removeDirectory(path.join(partial, '.git'));
    await removeDirectory(target);
    await rename(partial, target);
  } catch (error) {
    const reason =
      error.syscall === 'spawn git'
        ? 'git is not installed'
        : (error.stderr || error.message).trim().split('\n')[0];
    throw new BuildError(
      `The recordings in ${target} are missing or corrupt, and fetching ${pin.repository} failed: ${reason}.`,
      {cause: error},
    );
  }
};

import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {BuildError} from '../BuildError.js';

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

const countFiles = (root, paths) =>
  paths
    .map(folder => path.join(root, folder))
    .filter(folder => existsSync(folder))
    .flatMap(folder => readdirSync(folder))
    .filter(name => name.endsWith('.mp3')).length;

const remove = folder => rm(folder, {recursive: true, force: true});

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

/** Fetches the pinned commit's recording folders in one go, unless the cache has them. */
export const fetchRecordings = async (
  pin,
  {directory, onProgress = () => {}},
) => {
  const target = path.join(directory, pin.folder);
  if (countFiles(target, pin.paths) === pin.fileCount) {
    return;
  }
  const partial = `${target}.part`;
  try {
    onProgress({receivedBytes: 0});
    await remove(partial);
    await mkdir(partial, {recursive: true});
    await checkOutSparsely(pin, partial, onProgress);
    const found = countFiles(partial, pin.paths);
    if (found !== pin.fileCount) {
      throw new Error(`it has ${found} recordings, not ${pin.fileCount}`);
    }
    await remove(path.join(partial, '.git'));
    await remove(target);
    await rename(partial, target);
  } catch (error) {
    const reason =
      error.syscall === 'spawn git'
        ? 'git is not installed'
        : (error.stderr || error.message).trim().split('\n')[0];
    throw new BuildError(
      `The recordings are missing from ${target}, and fetching ${pin.repository} failed: ${reason}.`,
      {cause: error},
    );
  }
};

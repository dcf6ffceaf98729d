import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {createTemporaryDirectory} from '../../test/support/temporaryDirectory.js';
import {computeRecordingsHash, fetchRecordings} from './fetchRecordings.js';

const RECORDING = '64k/hsk/cmn-你好.mp3';

/** Creates a local repository whose pinned commit is followed by a later one. */
const createRepository = context => {
  const repository = createTemporaryDirectory(context);
  const runGit = (...args) =>
    execFileSync(
      'git',
      ['-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args],
      {
        cwd: repository,
        env: {PATH: process.env.PATH},
        encoding: 'utf8',
      },
    );
  const commitFile = (file, text) => {
    mkdirSync(path.join(repository, path.dirname(file)), {recursive: true});
    writeFileSync(path.join(repository, file), text);
    runGit('add', '.');
    runGit('commit', '--quiet', '--message', file);
  };

  runGit('init', '--quiet');
  commitFile('96k/hsk/cmn-你好.mp3', 'other bitrate');
  commitFile(RECORDING, 'pinned');
  const pin = {
    directory: 'audio',
    repository: pathToFileURL(repository).href,
    commit: runGit('rev-parse', 'HEAD').trim(),
    paths: ['64k/hsk'],
    sha256: computeRecordingsHash(repository, ['64k/hsk']),
  };
  commitFile(RECORDING, 'later');

  const directory = createTemporaryDirectory(context);
  const cachedFile = path.join(directory, pin.directory, RECORDING);
  return {repository, pin, directory, cachedFile};
};

test('checks out the pinned commit', async context => {
  const {pin, directory, cachedFile} = createRepository(context);
  await fetchRecordings(pin, {directory});
  assert.equal(readFileSync(cachedFile, 'utf8'), 'pinned');
});

test('checks out only the pinned paths', async context => {
  const {pin, directory} = createRepository(context);
  await fetchRecordings(pin, {directory});
  assert.deepEqual(readdirSync(path.join(directory, 'audio')), ['64k']);
});

test('uses a cached copy without the repository', async context => {
  const {repository, pin, directory} = createRepository(context);
  await fetchRecordings(pin, {directory});
  rmSync(repository, {recursive: true});
  await assert.doesNotReject(fetchRecordings(pin, {directory}));
});

test('replaces a cached copy that has a corrupt file', async context => {
  const {pin, directory, cachedFile} = createRepository(context);
  await fetchRecordings(pin, {directory});
  writeFileSync(cachedFile, 'corrupt');
  await fetchRecordings(pin, {directory});
  assert.equal(readFileSync(cachedFile, 'utf8'), 'pinned');
});

test('does not cache a checkout whose checksum differs', async context => {
  const {pin, directory, cachedFile} = createRepository(context);
  await assert.rejects(
    fetchRecordings({...pin, sha256: 'other'}, {directory}),
    /the checksum is \w+, expected other/,
  );
  assert.equal(existsSync(cachedFile), false);
});

test('names an unreachable repository in the error', async context => {
  const {repository, pin, directory} = createRepository(context);
  rmSync(repository, {recursive: true});
  await assert.rejects(fetchRecordings(pin, {directory}), error =>
    error.message.includes(`fetching ${pin.repository} failed`),
  );
});

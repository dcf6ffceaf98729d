import {execFile, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import which from 'which';

const readOutput = (command, args) =>
  execFileSync(command, args, {encoding: 'utf8'}).trim();

// Debian keeps the server programs off PATH.
const findProgram = name =>
  which.sync(name, {nothrow: true}) ??
  join(readOutput('pg_config', ['--bindir']), name);

// PostgreSQL does not run as root.
const getClusterOwner = () => {
  if (process.getuid() !== 0) return {};
  return {
    uid: Number(readOutput('id', ['-u', 'nobody'])),
    gid: Number(readOutput('id', ['-g', 'nobody'])),
  };
};

const waitUntilReady = postmaster =>
  new Promise((resolve, reject) => {
    let log = '';
    postmaster.stderr.on('data', chunk => {
      log += chunk;
      if (log.includes('ready to accept connections')) resolve();
    });
    postmaster.once('close', exitCode =>
      reject(new Error(`postgres exited with code ${exitCode}:\n${log}`)),
    );
  });

/** Starts a private cluster that listens only on a Unix socket in its temporary directory. */
export const startPostgresCluster = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'cidou-pg-'));
  const owner = getClusterOwner();
  if (owner.uid) await chown(directory, owner.uid, owner.gid);
  const spawnOptions = {
    ...owner,
    cwd: directory,
    env: {PATH: process.env.PATH, PGDATA: directory, LC_ALL: 'C'},
  };
  await promisify(execFile)(
    findProgram('initdb'),
    ['--username=cidou', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    spawnOptions,
  );

  let postmaster;
  const startPostmaster = () => {
    postmaster = spawn(
      findProgram('postgres'),
      ['-k', directory, '-c', 'listen_addresses='],
      spawnOptions,
    );
    return waitUntilReady(postmaster);
  };

  // SIGQUIT skips the shutdown checkpoint, so the next start replays the WAL.
  const crashPostmaster = async () => {
    if (postmaster.kill('SIGQUIT')) await once(postmaster, 'close');
  };

  await startPostmaster();
  return {
    url: `postgres://cidou@localhost:5432/postgres?host=${encodeURIComponent(directory)}`,
    startPostmaster,
    crashPostmaster,
    close: async () => {
      await crashPostmaster();
      await rm(directory, {recursive: true});
    },
  };
};

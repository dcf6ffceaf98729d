import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

/** Starts `npm run dev:server`'s process, and resolves to it once it listens. */
export const spawnDevApi = (env, onLine = () => {}) =>
  new Promise((resolve, reject) => {
    const child = spawn(
      process.execPath,
      ['--import', './server/register.js', 'dev/server.js'],
      {env: {...process.env, ...env}, stdio: ['ignore', 'pipe', 'inherit']},
    );
    const stop = () => child.kill();
    process.once('exit', stop);
    child.once('exit', () => {
      process.off('exit', stop);
      reject(new Error('The dev API stopped.'));
    });
    createInterface(child.stdout).on('line', line => {
      onLine(line);
      if (line.startsWith('The dev API is listening')) {
        resolve(child);
      }
    });
  });

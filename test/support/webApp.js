import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import sirv from 'sirv';
import {EXPO_CLI, OFFLINE_EXPO_ENV} from '../../dev/expo.js';

/** Bundles an Expo project for the web, and serves it on a free port. */
export const startWebApp = async ({project = 'dev/app', env = {}} = {}) => {
  const folder = resolve(project, 'dist/web');
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder],
    {cwd: project, env: {...process.env, ...OFFLINE_EXPO_ENV, ...env}},
  );

  // Cached, so that the app launches with no network as an installed one does.
  const server = createServer(sirv(folder, {maxAge: 3600, immutable: true}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};

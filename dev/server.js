import {BuildError} from '../pack-builder/BuildError.js';
import {SettingsError} from '../server/config/settings.js';
import {stopOnSignal} from '../server/stopOnSignal.js';
import {
  DatabaseAdvice,
  devDatabaseUrl,
  ensureDatabase,
} from './api/database.js';
import {startDevServer} from './api/startDevServer.js';
import {ensureDevPack} from './pack.js';

const adviceFor = error => {
  if (error.code === 'EADDRINUSE')
    return `Port ${error.port} is in use: set PORT to another.`;
  const isAdvice = [DatabaseAdvice, SettingsError, BuildError].some(
    kind => error instanceof kind,
  );
  return isAdvice ? error.message : error;
};

try {
  const env = {...process.env, DATABASE_URL: devDatabaseUrl()};
  await ensureDatabase(env.DATABASE_URL);
  env.CIDOU_PACK_DIR = await ensureDevPack();
  const app = await startDevServer(env);
  stopOnSignal(app, 500);
  console.log(`The dev API is listening at ${await app.getUrl()}`);
} catch (error) {
  console.error(adviceFor(error));
  process.exit(1);
}

import {SettingsError} from '../server/config/settings.js';
import {stopOnSignal} from '../server/stopOnSignal.js';
import {
  DatabaseAdvice,
  devDatabaseUrl,
  ensureDatabase,
} from './api/database.js';
import {startDevServer} from './api/startDevServer.js';

const adviceFor = error => {
  if (error.code === 'EADDRINUSE')
    return `Port ${error.port} is in use: set PORT to another.`;
  const isAdvice =
    error instanceof DatabaseAdvice || error instanceof SettingsError;
  return isAdvice ? error.message : error;
};

try {
  const env = {...process.env, DATABASE_URL: devDatabaseUrl()};
  await ensureDatabase(env.DATABASE_URL);
  const app = await startDevServer(env);
  stopOnSignal(app, 500);
  console.log(`The dev API is listening at ${await app.getUrl()}`);
} catch (error) {
  console.error(adviceFor(error));
  process.exit(1);
}

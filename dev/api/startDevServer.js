import {networkInterfaces} from 'node:os';
import {readSettings} from '../../server/config/settings.js';
import {createServer} from '../../server/createServer.js';
import {DownloadFaultsModule} from '../download/downloadFaults.module.js';
import {createDevLanguageModel} from '../languageModel.js';
import {createDevOcr} from '../ocr.js';
import {DevModule} from './dev.module.js';
import {loadDevState} from './devState.js';
import {createLocalStore} from './localStore.js';
import {createMovableClock} from './movableClock.js';
import {createOutbox} from './outbox.js';

// The dev app may be on any port of this machine; other sites get no test login.
const originsOfThisMachine = () =>
  Object.values(networkInterfaces())
    .flat()
    .map(({address, family}) => (family === 'IPv6' ? `[${address}]` : address))
    .concat('localhost')
    .map(
      host => new RegExp(`^https?://${host.replace(/\W/g, '\\$&')}(:\\d+)?$`),
    );

/** The listening dev API, on the existing database at `env.DATABASE_URL`. */
export const startDevServer = async (env, parts = {}) => {
  const state = await loadDevState(env.DATABASE_URL);
  const settings = readSettings({
    CIDOU_TOKEN_SECRET: state.secret,
    CIDOU_HASH_SECRET: state.secret,
    ...env,
  });
  settings.corsOrigins.push(...originsOfThisMachine());
  const clock = createMovableClock(state);
  const outbox = createOutbox();
  const app = await createServer({
    settings,
    clock,
    mail: outbox,
    sms: outbox,
    receipts: createLocalStore(clock, state.ledger),
    languageModel:
      parts.languageModel ??
      (await createDevLanguageModel(settings, {
        shouldDownload: env.CIDOU_FETCH_MODELS === '1',
      })),
    ocr: parts.ocr ?? (await createDevOcr(settings)),
    modules: [DevModule.of({state, getApp: () => app}), DownloadFaultsModule],
    ...parts,
  });
  await app.listen(settings.port, settings.host);
  return app;
};

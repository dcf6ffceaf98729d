// `npm run dev`: the dev API and the app's bundler together.
import {spawn} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';
import axios from 'axios';
import getPort, {portNumbers} from 'get-port';
import {EXPO_CLI, OFFLINE_EXPO_ENV} from './expo.js';
import {spawnDevApi} from './spawnDevApi.js';

const {lan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
const apiPort = process.env.PORT ?? '3000';
const appPort = await getPort({port: portNumbers(8081, 8099)});
const appUrl = `http://localhost:${appPort}`;

const startBundler = () =>
  new Promise(resolve => {
    const reach = lan ? 'lan' : 'localhost';
    const bundler = spawn(
      process.execPath,
      [EXPO_CLI, 'start', 'dev/app', `--${reach}`, '--port', appPort],
      {
        env: {
          ...process.env,
          ...OFFLINE_EXPO_ENV,
          EXPO_PUBLIC_API_PORT: apiPort,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    process.once('exit', () => bundler.kill());
    bundler.once('exit', code => process.exit(code));
    createInterface(bundler.stdout).on('line', line =>
      line.includes('Waiting on') ? resolve() : console.log(line),
    );
  });

// Metro builds on the first request, which would leave the first page load blank.
const prebuildWebBundle = async () => {
  console.log('Building the app');
  const client = axios.create({
    baseURL: appUrl,
    proxy: false,
    validateStatus: null,
  });
  const {data: html} = await client.get('/');
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await client.get(bundlePath);
};

const startApi = async () => {
  const env = {
    PORT: apiPort,
    CIDOU_FETCH_MODELS: process.env.CIDOU_FETCH_MODELS ?? '1',
    ...(lan && {CIDOU_HOST: '0.0.0.0'}),
  };
  // The API has already said what is wrong.
  const api = await spawnDevApi(env, console.log).catch(() => process.exit(1));
  api.once('exit', code => process.exit(code));
};

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal)?.address;

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit());
}
await Promise.all([startApi(), startBundler().then(prebuildWebBundle)]);

console.log(`
Cidou is ready: ${appUrl}
The dev panel beside it has test logins and the codes just sent.
${
  lan
    ? `On a phone, open exp://${lanAddress()}:${appPort} in Expo Go.`
    : 'For a phone with Expo Go: npm run dev -- --lan'
}
`);

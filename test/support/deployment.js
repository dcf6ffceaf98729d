import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createApiClient} from '../../dev/api/learners.js';
import {codeSentTo} from './codes.js';
import {createTestDatabase} from './database.js';
import {TEST_SECRETS} from './server.js';
import {startSmtpServer} from './smtpServer.js';

const {scripts} = JSON.parse(readFileSync('package.json', 'utf8'));
const [, ...START_ARGUMENTS] = scripts.start.split(' ');

/** Spawns the command of `npm start` with exactly the environment variables in `env`. */
export const spawnServer = (env, workingDirectory) => {
  const child = spawn(process.execPath, START_ARGUMENTS, {
    env,
    cwd: workingDirectory,
  });
  let log = '';
  const appendToLog = chunk => {
    log += chunk;
  };
  child.stdout.on('data', appendToLog);
  child.stderr.on('data', appendToLog);
  const exitCode = once(child, 'close').then(([code]) => code);

  const waitForUrl = () =>
    new Promise((resolve, reject) => {
      child.stdout.on('data', () => {
        const match = log.match(/listening at (\S+)\n/);
        if (match) resolve(match[1]);
      });
      exitCode.then(code =>
        reject(new Error(`The server exited with code ${code}:\n${log}`)),
      );
    });

  return {
    waitForUrl,
    getLog: () => log,
    waitForExit: () => exitCode,
    /** Resolves to the exit code. */
    sendSignal: signal => {
      child.kill(signal);
      return exitCode;
    },
  };
};

/** Returns an API client that sends the access token of `session` to `server`. */
export const createSessionClient = (server, session) =>
  createApiClient(server.url, async () => ({
    Authorization: `Bearer ${session.accessToken}`,
  }));

/**
 * Creates the database and SMTP server that production server processes share.
 * `sharedEnv` overrides their settings; with DATABASE_URL no database is created.
 */
export const createDeployment = async (sharedEnv = {}) => {
  const database = sharedEnv.DATABASE_URL ? null : await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'cidou-deployment-'));
  const smtp = await startSmtpServer();
  const processes = [];
  const env = {
    ...TEST_SECRETS,
    PORT: '0',
    DATABASE_URL: database?.url,
    SMTP_URL: smtp.url,
    CIDOU_MAIL_FROM: 'Cidou <codes@example.com>',
    CIDOU_MODEL_DIR: directory,
    CIDOU_PACK_DIR: directory,
    ...sharedEnv,
  };

  const startServer = async (processEnv, workingDirectory) => {
    const server = spawnServer({...env, ...processEnv}, workingDirectory);
    processes.push(server);
    const url = await server.waitForUrl();
    return {...server, ...createApiClient(url), url};
  };

  /** Signs in with the code delivered over SMTP, and returns the session. */
  const signInByEmail = async (server, email) => {
    await server.post('/auth/email', {email});
    const code = codeSentTo(smtp.messages, email);
    const response = await server.post('/auth/email', {email, code});
    return response.body;
  };

  const close = async () => {
    await Promise.all(processes.map(server => server.sendSignal('SIGKILL')));
    smtp.close();
    await database?.drop();
    await rm(directory, {recursive: true});
  };

  return {env, directory, smtp, startServer, signInByEmail, close};
};

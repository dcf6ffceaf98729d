import {availableParallelism} from 'node:os';
import {resolve} from 'node:path';
import {z} from 'zod';

const path = fallback =>
  z
    .string()
    .default(fallback)
    .transform(value => resolve(value));
const list = z
  .string()
  .default('')
  .transform(value => value.split(/[\s,]+/).filter(Boolean));
const whole = (least, most) => z.coerce.number().int().min(least).max(most);
const secret = z.string('is required').min(32, 'needs 32 characters or more');
const address = (protocol, example) =>
  z.url({protocol, error: `must be an address such as ${example}`});
const webAddress = address(/^https?$/, 'https://example.com');

/** Each setting's environment variable and rule. */
const SETTINGS = {
  databaseUrl: [
    'DATABASE_URL',
    z.string('is required').regex(/^postgres(ql)?:/, 'must start postgres://'),
  ],
  databasePoolSize: ['CIDOU_DATABASE_POOL', whole(2, 500).default(10)],
  host: ['CIDOU_HOST', z.string().default('127.0.0.1')],
  port: ['PORT', whole(0, 65535).default(3000)],
  tokenSecret: ['CIDOU_TOKEN_SECRET', secret],
  hashSecret: ['CIDOU_HASH_SECRET', secret],
  corsOrigins: [
    'CIDOU_CORS_ORIGINS',
    list.pipe(z.array(webAddress.transform(url => new URL(url).origin))),
  ],
  proxyHops: ['CIDOU_PROXY_HOPS', whole(0, 10).default(0)],
  smtpUrl: [
    'SMTP_URL',
    address(/^smtps?$/, 'smtps://user:password@host').optional(),
  ],
  mailFrom: ['CIDOU_MAIL_FROM', z.string().optional()],
  smsModule: ['CIDOU_SMS_MODULE', z.string().optional()],
  receiptsModule: ['CIDOU_RECEIPTS_MODULE', z.string().optional()],
  packDir: ['CIDOU_PACK_DIR', path('.data/packs')],
  modelDir: ['CIDOU_MODEL_DIR', path('.data/models')],
  modelUrl: ['CIDOU_MODEL_URL', webAddress.optional()],
  modelName: ['CIDOU_MODEL_NAME', z.string().optional()],
  modelKey: ['CIDOU_MODEL_KEY', z.string().optional()],
  modelContext: ['CIDOU_MODEL_CONTEXT', whole(2048, 131_072).default(4096)],
  modelThreads: [
    'CIDOU_MODEL_THREADS',
    whole(1, 256).default(Math.ceil(availableParallelism() / 2)),
  ],
  modelParallel: ['CIDOU_MODEL_PARALLEL', whole(1, 1000).default(8)],
  modelHubUrl: [
    'CIDOU_MODEL_HUB_URL',
    webAddress.default('https://www.modelscope.cn'),
  ],
};

export class SettingsError extends Error {}

/** Reports every bad setting at once. `required` names optional ones to insist on. */
export const readSettings = (env, required = []) => {
  const settings = {};
  const problems = [];
  for (const [name, [variable, rule]] of Object.entries(SETTINGS)) {
    const {data, error} = rule.safeParse(env[variable]?.trim() || undefined);
    if (error) problems.push(`${variable} ${error.issues[0].message}`);
    else if (data === undefined && required.includes(name)) {
      problems.push(`${variable} is required`);
    }
    settings[name] = data;
  }
  if (problems.length > 0) {
    throw new SettingsError(`Check the settings:\n  ${problems.join('\n  ')}`);
  }
  return settings;
};

/** Parses one setting, for commands that need no database or secrets. */
export const readSetting = (env, name) => {
  const [variable, rule] = SETTINGS[name];
  return rule.parse(env[variable]?.trim() || undefined);
};

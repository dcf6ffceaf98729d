import {userInfo} from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/cidou_dev`;

export const withDatabaseName = (url, name) =>
  Object.assign(new URL(url), {pathname: `/${name}`}).href;

export class DatabaseAdvice extends Error {
  constructor(url, cause) {
    const problem =
      cause instanceof pg.DatabaseError || /password/i.test(cause.message)
        ? `refused (${cause.message}): set`
        : 'cannot be reached: start it, or set';
    super(
      `PostgreSQL at ${new URL(url).host} ${problem} DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/cidou_dev, with a user who may create databases.`,
      {cause},
    );
  }
}

export const queryOnce = async (url, sql, params) => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    return (await client.query(sql, params)).rows;
  } catch (error) {
    throw new DatabaseAdvice(url, error);
  } finally {
    await client.end();
  }
};

const administer = (url, statementFor) => {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return queryOnce(
    withDatabaseName(url, 'postgres'),
    statementFor(pg.escapeIdentifier(name)),
  );
};

export const createDatabase = url =>
  administer(
    url,
    name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );

export const dropDatabase = url =>
  administer(url, name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

export const ensureDatabase = url =>
  queryOnce(url, 'SELECT 1').catch(error => {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });

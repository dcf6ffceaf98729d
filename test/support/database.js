import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  withDatabaseName,
} from '../../dev/api/database.js';

/** An empty database beside the one at DATABASE_URL, which is left alone. */
export const createTestDatabase = async () => {
  const name = `cidou_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(devDatabaseUrl(), name);
  await createDatabase(url);
  return {url, drop: () => dropDatabase(url)};
};

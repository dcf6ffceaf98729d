import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DataSource} from 'typeorm';
import {createTestDatabase} from '../../test/support/database.js';
import {startTestServer} from '../../test/support/server.js';

let database;
let servers;
let dataSource;

before(async () => {
  database = await createTestDatabase();
  const settings = {databaseUrl: database.url};
  servers = await Promise.all([
    startTestServer({settings}),
    startTestServer({settings}),
  ]);
  dataSource = servers[0].app.get(DataSource);
});

after(async () => {
  await Promise.all(servers.map(server => server.close()));
  await database.drop();
});

const describeColumn = (name, column) => ({
  name,
  type: dataSource.driver.normalizeType(column),
  isNullable: column.isNullable,
  isPrimary: column.isPrimary,
});

const sortByName = columns =>
  columns.toSorted((a, b) => a.name.localeCompare(b.name));

test('two servers that start at once apply each migration once', async () => {
  const rows = await dataSource.query('SELECT name FROM migrations');
  assert.equal(rows.length, dataSource.migrations.length);
});

test('every entity has the columns of its migrated table', async context => {
  const queryRunner = dataSource.createQueryRunner();
  context.after(() => queryRunner.release());
  assert.notEqual(dataSource.entityMetadatas.length, 0);

  for (const entity of dataSource.entityMetadatas) {
    await context.test(entity.name, async () => {
      const table = await queryRunner.getTable(entity.tableName);
      const entityColumns = entity.columns.map(column =>
        describeColumn(column.databaseName, column),
      );
      const tableColumns = table.columns.map(column =>
        describeColumn(column.name, column),
      );
      assert.deepEqual(sortByName(entityColumns), sortByName(tableColumns));
    });
  }
});

test('reverting every migration leaves only the migrations table', async () => {
  for (let count = 0; count < dataSource.migrations.length; count += 1) {
    await dataSource.undoLastMigration();
  }
  const tables = await dataSource.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  assert.deepEqual(tables, [{tablename: 'migrations'}]);
});

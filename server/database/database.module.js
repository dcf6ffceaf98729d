import {readdir} from 'node:fs/promises';
import {TypeOrmModule} from '@nestjs/typeorm';
import pg from 'pg';
import {DataSource} from 'typeorm';
import {SETTINGS} from '../common/index.js';

const MIGRATIONS = new URL('../migrations/', import.meta.url);
const MIGRATION_LOCK = 1;

// A DATE read as a local Date would shift by a day east of UTC.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

const loadMigrations = async () => {
  const files = (await readdir(MIGRATIONS)).filter(file => /^\d/.test(file));
  const modules = await Promise.all(
    files.map(file => import(new URL(file, MIGRATIONS))),
  );
  return modules.flatMap(Object.values);
};

// The lock makes a second process wait, and then find nothing left to do.
const migrate = dataSource =>
  dataSource.transaction(async manager => {
    await manager.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await dataSource.runMigrations({transaction: 'all'});
  });

export const createDatabaseModule = () =>
  TypeOrmModule.forRootAsync({
    inject: [SETTINGS],
    useFactory: async settings => ({
      type: 'postgres',
      url: settings.databaseUrl,
      poolSize: settings.databasePoolSize,
      connectTimeoutMS: 15_000,
      autoLoadEntities: true,
      installExtensions: false,
      uuidExtension: 'pgcrypto',
      migrations: await loadMigrations(),
      toRetry: () => false,
    }),
    dataSourceFactory: async options => {
      const dataSource = await new DataSource(options).initialize();
      await migrate(dataSource);
      return dataSource;
    },
  });

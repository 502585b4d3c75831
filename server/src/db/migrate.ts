import {join} from 'node:path';
import {runner} from 'node-pg-migrate';
import {Client} from 'pg';
import {SettingsError} from '../settings';
import {getConnectionConfig} from './pool';

/** Applies the pending migrations. Servers that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(getConnectionConfig(databaseUrl));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `DATABASE_URL does not reach a PostgreSQL database: ${error.message || error.code}.`,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

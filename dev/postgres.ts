import {Client, escapeIdentifier} from 'pg';
import {getConnectionConfig} from '../server/src/db/pool';
import {SettingsError} from '../server/src/settings';

/** A database on the server that DATABASE_URL names, or else on the local one (see PGHOST, PGPORT). */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://');
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(text: string, values?: unknown[]) {
  const client = new Client(getConnectionConfig(buildDatabaseUrl('postgres')));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start the local server, or set DATABASE_URL to postgres://user:password@host/database for a user who may create databases.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the new database's URL. */
export async function createDatabase(
  name: string,
  templateName = 'template0',
): Promise<string> {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return buildDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

/** Creates the database that `databaseUrl` names, unless it accepts a connection. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(getConnectionConfig(databaseUrl));
  try {
    await client.connect();
  } catch {
    // If the server is the cause, this fails too and says what to do.
    await createDatabase(String(client.database));
  } finally {
    await client.end();
  }
}

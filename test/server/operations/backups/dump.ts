import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import sql, {raw} from 'sql-template-tag';

const MAX_DUMP_BYTES = 50_000_000;
const runCommand = promisify(execFile);

// These two run the commands of docs/deployment.md.

export async function dumpDatabase(databaseUrl) {
  const {stdout} = await runCommand(
    'pg_dump',
    ['--no-owner', '--no-privileges', databaseUrl],
    {maxBuffer: MAX_DUMP_BYTES},
  );
  return stdout;
}

export async function restoreDatabase(databaseUrl, dump) {
  const command = runCommand('psql', [
    '--quiet',
    '--single-transaction',
    '--set=ON_ERROR_STOP=1',
    '--file=-',
    databaseUrl,
  ]);
  command.child.stdin.end(dump);
  await command;
}

/** The number of rows in each of the product's tables, by table name. */
export async function countRows({context: {db}}) {
  const tables = await db.query(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const rowCounts = {};
  for (const {tablename} of tables) {
    const {count} = await db.queryOne(
      sql`SELECT count(*) FROM ${raw(tablename)}`,
    );
    rowCounts[tablename] = count;
  }
  return rowCounts;
}

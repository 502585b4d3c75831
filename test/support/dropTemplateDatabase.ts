import {dropDatabase, runAdminQuery} from '../../dev/postgres';

/** Global teardown: drops the template, and any copy that a failed test left behind. */
export default async function dropTemplateDatabase() {
  const {rows} = await runAdminQuery(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE],
  );
  for (const {datname} of rows) await dropDatabase(datname);
}

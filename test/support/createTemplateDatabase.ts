import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {join} from 'node:path';

/** Global set-up: migrates one database, which every test server copies. */
export default function createTemplateDatabase() {
  process.env.TEST_TEMPLATE_DATABASE = `stampwell_test_${randomBytes(4).toString('hex')}`;
  // A child process, because Jest cannot load node-pg-migrate, which is an ES module.
  execFileSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'migrateTemplate.ts')],
    {stdio: 'inherit', env: process.env},
  );
}

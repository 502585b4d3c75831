import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {version} from '../../../../package.json';
import createTemplateDatabase from '../../../support/createTemplateDatabase';
import dropTemplateDatabase from '../../../support/dropTemplateDatabase';
import {createBackup, RELEASE_DIRECTORY} from './createBackup';

/** Older releases of psql reject these two commands of a newer pg_dump. */
const RESTRICT_COMMAND_PATTERN = /^\\(un)?restrict .*$/gm;

/** Saves this version's backup, which restore.test.ts then opens with every later version. */
async function saveRelease() {
  createTemplateDatabase();
  const {dump, manifest} = await createBackup().finally(dropTemplateDatabase);

  const basePath = join(RELEASE_DIRECTORY, version);
  mkdirSync(RELEASE_DIRECTORY, {recursive: true});
  writeFileSync(
    `${basePath}.sql.gz`,
    gzipSync(dump.replace(RESTRICT_COMMAND_PATTERN, '')),
  );
  writeFileSync(`${basePath}.json.gz`, gzipSync(JSON.stringify(manifest)));
  console.log(`Saved ${basePath}.sql.gz and its manifest.`);
}

void saveRelease();

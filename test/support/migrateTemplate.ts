import {createDatabase} from '../../dev/postgres';
import {migrateDatabase} from '../../server/src/db/migrate';

createDatabase(process.env.TEST_TEMPLATE_DATABASE).then(migrateDatabase);

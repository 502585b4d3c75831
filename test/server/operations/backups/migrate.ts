import {migrateDatabase} from '../../../../server/src/db/migrate';

// An entry point, because Jest cannot load node-pg-migrate.
void migrateDatabase(process.argv[2]);

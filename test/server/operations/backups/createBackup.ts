import {join} from 'node:path';
import {startWalletStandIns} from '../../../../dev/wallets/standIns';
import {startTestServer} from '../../../support/testServer';
import {countRows, dumpDatabase} from './dump';
import {fillDatabase} from './fillDatabase';
import {readBrand} from './readBrand';

export const RELEASE_DIRECTORY = join(__dirname, 'releases');

/** Dumps a running server's filled database. The `manifest` says what the server showed at that time. */
export async function createBackup() {
  const wallets = await startWalletStandIns();
  const server = await startTestServer({
    dependencies: {integrations: wallets.integrations},
  });
  try {
    const shops = await fillDatabase({...server, wallets});
    const time = new Date().toISOString();
    server.clock.set(time);

    const brands = [];
    for (const {owner} of shops) {
      brands.push({
        token: owner.token,
        bodiesByPath: await readBrand(server, owner.token),
      });
    }
    return {
      manifest: {time, brands, rowCounts: await countRows(server)},
      dump: await dumpDatabase(server.database.url),
    };
  } finally {
    await server.stop();
    await wallets.stop();
  }
}

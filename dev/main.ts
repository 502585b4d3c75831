import type {ChildProcess} from 'node:child_process';
import cors from 'cors';
import {Router} from 'express';
import {systemClock} from '../server/src/clock';
import {migrateDatabase} from '../server/src/db/migrate';
import {createLogger, logUnhandledRejections} from '../server/src/logger';
import {type Dependencies, openContext} from '../server/src/openContext';
import {type RunningServer, startServer} from '../server/src/server';
import {describeDemo} from './demo/describeDemo';
import {seedDemo} from './demo/seedDemo';
import {addDemoPasses, deleteEarlierPasses} from './demo/wallets';
import {readDevSettings} from './devSettings';
import {exitWithError} from './exitWithError';
import {spawnExpo, waitForExpo} from './expoServer';
import {formatWelcome} from './formatWelcome';
import {startMailInbox} from './mailInbox';
import {resolveNetwork} from './network';
import {createDevPageRouter} from './page/router';
import {buildDatabaseUrl, ensureDatabase} from './postgres';
import {startWalletStandIns, type WalletStandIns} from './wallets/standIns';

const DEV_DATABASE_NAME = 'stampwell_dev';

async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  await ensureDatabase(dependencies.settings.databaseUrl);
  await migrateDatabase(dependencies.settings.databaseUrl);
  const context = await openContext(dependencies);
  await seedDemo(context, () => console.log('Creating the demo brands…'));
  await deleteEarlierPasses(context.db);
  await context.close();
}

/** A signal stops Expo, and Expo's exit for any reason stops the server and this process. */
function stopTogether(
  server: RunningServer,
  wallets: WalletStandIns,
  expo: ChildProcess,
): void {
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => expo.kill());
  }
  expo.on('exit', async exitCode => {
    await server.stop();
    await wallets.stop();
    process.exit(exitCode ?? 0);
  });
}

async function main() {
  const network = await resolveNetwork();
  const inbox = await startMailInbox();
  const settings = readDevSettings({
    DATABASE_URL: buildDatabaseUrl(DEV_DATABASE_NAME),
    PUBLIC_URL: network.serverUrl,
    HOST: network.listenHost,
    SMTP_URL: inbox.smtpUrl,
    SIGNUP_ALLOW: '*',
  });
  const logger = createLogger(settings.logLevel);
  const dependencies = {settings, logger, clock: systemClock};
  logUnhandledRejections(logger);
  await prepareDatabase(dependencies);

  const wallets = await startWalletStandIns();
  const devRoutes = Router();
  const server = await startServer(
    {...dependencies, integrations: wallets.integrations},
    [devRoutes],
  );
  devRoutes.use(
    '/api',
    cors({origin: new RegExp(`:${network.expoPort}$`), maxAge: 600}),
  );
  devRoutes.use(
    '/dev',
    createDevPageRouter(server.context, inbox, wallets, network),
  );

  stopTogether(server, wallets, spawnExpo(network));
  const demos = await describeDemo(server.context);
  // Not awaited: the passes appear on the dev page as they are added.
  addDemoPasses(wallets, demos).catch(err =>
    logger.warn({err}, 'Cannot add the demo passes to the wallets'),
  );
  await waitForExpo(network);
  console.log(await formatWelcome(network, demos));
}

main().catch(exitWithError);

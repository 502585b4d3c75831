import {once} from 'es-toolkit';
import {systemClock} from './clock';
import {migrateDatabase} from './db/migrate';
import {readIntegrations} from './integrations';
import {createLogger, logUnhandledRejections} from './logger';
import {startServer} from './server';
import {readSettings, SettingsError} from './settings';

async function main() {
  const settings = readSettings(process.env);
  const integrations = readIntegrations(process.env);
  const logger = createLogger(settings.logLevel);
  logUnhandledRejections(logger);

  await migrateDatabase(settings.databaseUrl);
  const server = await startServer({
    settings,
    integrations,
    logger,
    clock: systemClock,
  });
  logger.info(
    {host: settings.host, port: server.port},
    'Stampwell is listening',
  );

  const shutDown = once(async () => {
    logger.info('Finishing the work in progress');
    await server.stop();
    process.exit(0);
  });
  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}

main().catch((error: NodeJS.ErrnoException) => {
  if (error instanceof SettingsError) {
    process.stderr.write(`Stampwell cannot start:\n${error.message}\n`);
  } else if (error.syscall === 'listen') {
    process.stderr.write(
      `Stampwell cannot listen. Check HOST and PORT: ${error.message}\n`,
    );
  } else {
    process.stderr.write(`${error.stack}\n`);
  }
  process.exit(1);
});

import {pickBy} from 'es-toolkit';
import {
  type Environment,
  readSettings,
  type Settings,
} from '../server/src/settings';

const DEV_SECRET = 'development-secret-that-protects-nothing';

/** Reads the server's settings from the process's environment, over `defaults`. */
export function readDevSettings(defaults: Environment = {}): Settings {
  return readSettings({
    PUBLIC_URL: 'http://localhost:3000',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Stampwell <hello@stampwell.example>',
    SECRET: DEV_SECRET,
    LOG_LEVEL: 'warn',
    ...defaults,
    ...pickBy(process.env, Boolean),
  });
}

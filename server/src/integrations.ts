import type {Context} from './context';
import {
  type ManagerPushSettings,
  readManagerPushSettings,
} from './push/settings';
import type {Environment} from './settings';
import {logCertificateExpiry} from './wallet/apple/certificateExpiry';
import {type AppleSettings, readAppleSettings} from './wallet/apple/settings';
import {
  type GoogleSettings,
  readGoogleSettings,
} from './wallet/google/settings';

/** The credentials and addresses of the optional services. One that is absent is off. */
export interface Integrations {
  apple?: AppleSettings;
  google?: GoogleSettings;
  managerPush?: ManagerPushSettings;
  /** The root certificate (PEM) to trust for APNs, in place of Node's own list. */
  apnsCa?: string;
}

export function readIntegrations(environment: Environment): Integrations {
  return {
    apple: readAppleSettings(environment),
    google: readGoogleSettings(environment),
    managerPush: readManagerPushSettings(environment),
  };
}

export function logIntegrationStatus(context: Context): void {
  const {logger, settings, managerPush} = context;
  const {apple, google} = context.wallets;
  logger.info(
    apple
      ? 'Apple Wallet is on'
      : 'Apple Wallet is off: APPLE_PASS_CERT is not set',
  );
  logger.info(
    google
      ? 'Google Wallet is on'
      : 'Google Wallet is off: GOOGLE_WALLET_KEY is not set',
  );
  logger.info(
    managerPush
      ? 'Manager push is on'
      : 'Manager push is off: APNS_KEY is not set',
  );

  if ((apple || google) && !settings.publicUrl.startsWith('https:')) {
    logger.warn(
      'PUBLIC_URL is not HTTPS. Phones will refuse the wallet cards until it is',
    );
  }
  logCertificateExpiry(context);
}

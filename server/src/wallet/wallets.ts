import {type WalletProvider, walletProviderSchema} from '@stampwell/domain';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {createDatabase, type Database} from '../db/database';
import {createPool} from '../db/pool';
import type {Integrations} from '../integrations';
import {ApnsClient} from '../push/apnsClient';
import type {AppleSettings} from './apple/settings';
import {PassSigner} from './apple/signer';
import type {GoogleClient} from './google/client';
import type {GoogleSettings} from './google/settings';
import {BrandImages} from './images';

/** Deliveries and the calls that they provoke use their own pool, so they cannot starve the tills. */
const WALLET_POOL_SIZE = 4;

export interface AppleWallet {
  settings: AppleSettings;
  signer: PassSigner;
  apns: ApnsClient;
}

export interface GoogleWallet {
  settings: GoogleSettings;
  client: GoogleClient;
}

export interface Wallets {
  db: Database;
  images: BrandImages;
  /** The wallets that are configured. */
  providers: WalletProvider[];
  apple: AppleWallet | undefined;
  google: GoogleWallet | undefined;
  close(): Promise<void>;
}

function openAppleWallet(
  settings: AppleSettings,
  apnsCa?: string,
): AppleWallet {
  const {signerCert, signerKey, wwdr} = settings.certificates;
  return {
    settings,
    signer: new PassSigner(settings.certificates),
    apns: new ApnsClient(settings.apnsUrl, {
      cert: signerCert + wwdr,
      key: signerKey,
      ca: apnsCa,
    }),
  };
}

async function openGoogleWallet(
  settings: GoogleSettings,
  db: Database,
): Promise<GoogleWallet> {
  // Imported on demand, because Google's libraries are slow to load.
  const {GoogleClient} = await import('./google/client');
  return {settings, client: new GoogleClient(settings, db)};
}

export async function openWallets(
  databaseUrl: string,
  logger: Logger,
  integrations: Integrations,
): Promise<Wallets> {
  const pool = createPool(databaseUrl, WALLET_POOL_SIZE, logger);
  const db = createDatabase(pool);
  const apple =
    integrations.apple &&
    openAppleWallet(integrations.apple, integrations.apnsCa);
  const google =
    integrations.google && (await openGoogleWallet(integrations.google, db));

  return {
    db,
    images: new BrandImages(db),
    providers: walletProviderSchema.options.filter(
      provider => integrations[provider],
    ),
    apple,
    google,
    async close() {
      apple?.apns.close();
      await apple?.signer.close();
      await pool.end();
    },
  };
}

/** A context whose `db` is the wallets' own pool. */
export function getWalletContext(context: Context): Context {
  return {...context, db: context.wallets.db};
}

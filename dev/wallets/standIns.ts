import {
  type Integrations,
  readIntegrations,
} from '../../server/src/integrations';
import {startApnsServer} from './apnsServer';
import {
  APNS_KEY_ID,
  BUNDLE_ID,
  createCredentials,
  ISSUER_ID,
  TEAM_ID,
} from './credentials';
import {startGoogleServer} from './googleServer';
import {SimulatedIphone} from './simulatedIphone';

const GOOGLE_RATE_LIMIT = 20;

/**
 * Starts stand-ins for APNs and Google Wallet, with throwaway credentials.
 * A higher `requestsPerSecond` lifts Google's limit, and the server's rates with it.
 */
export async function startWalletStandIns(
  requestsPerSecond = GOOGLE_RATE_LIMIT,
) {
  const credentials = createCredentials();
  const apns = await startApnsServer(credentials);
  const google = await startGoogleServer(credentials, requestsPerSecond);
  const iphones: SimulatedIphone[] = [];

  const environment = {
    ...credentials.paths,
    APPLE_PASS_APNS_URL: apns.url,
    APPLE_PASS_BULK_RATE: String(requestsPerSecond),
    APNS_URL: apns.url,
    APNS_KEY_ID,
    APNS_TEAM_ID: TEAM_ID,
    APNS_BUNDLE_ID: BUNDLE_ID,
    GOOGLE_WALLET_ISSUER_ID: ISSUER_ID,
    GOOGLE_WALLET_RATE: String(requestsPerSecond * 0.9),
    GOOGLE_WALLET_API_URL: google.apiUrl,
    GOOGLE_WALLET_TOKEN_URL: google.tokenUrl,
    GOOGLE_WALLET_SAVE_URL: google.saveUrl,
  };
  const integrations: Integrations = {
    ...readIntegrations(environment),
    apnsCa: credentials.rootCert,
  };

  return {
    /** For a server in a child process. */
    environment,
    /** For a server in this process, which cannot add to NODE_EXTRA_CA_CERTS. */
    integrations,
    apns,
    google,
    iphones,
    createIphone(): SimulatedIphone {
      const iphone = new SimulatedIphone(apns, credentials.rootCert);
      iphones.push(iphone);
      return iphone;
    },
    async stop() {
      // An iPhone without passes stops retrying.
      for (const iphone of iphones) iphone.passes.clear();
      await Promise.all([apns.stop(), google.stop()]);
      credentials.deleteFiles();
    },
  };
}

export type WalletStandIns = Awaited<ReturnType<typeof startWalletStandIns>>;

import {differenceInMinutes} from 'date-fns';
import {SignJWT} from 'jose';
import {ApnsClient, type PushResult} from './apnsClient';
import type {ManagerPushSettings} from './settings';

/** APNs rejects a token that is renewed within 20 minutes, or older than 60. */
const TOKEN_LIFETIME_MINUTES = 40;

interface Alert {
  /** The phone shows alerts with the same id as one, so a retry is not seen twice. */
  id: string;
  title: string;
  body: string;
}

/** Sends alerts to the Stampwell app on iPhones. */
export class ManagerPush {
  private readonly settings: ManagerPushSettings;
  private readonly client: ApnsClient;
  private providerToken: {jwt: Promise<string>; issuedAt: Date} | undefined;

  constructor(settings: ManagerPushSettings, apnsCa?: string) {
    this.settings = settings;
    this.client = new ApnsClient(settings.apnsUrl, {ca: apnsCa});
  }

  async sendAlert(
    deviceToken: string,
    {id, title, body}: Alert,
  ): Promise<PushResult> {
    const headers = {
      authorization: `bearer ${await this.getProviderToken()}`,
      'apns-topic': this.settings.bundleId,
      'apns-push-type': 'alert',
      'apns-collapse-id': id,
    };
    return this.client.sendPush(deviceToken, headers, {
      aps: {alert: {title, body}, sound: 'default'},
    });
  }

  close(): void {
    this.client.close();
  }

  private getProviderToken(): Promise<string> {
    const now = new Date();
    if (
      !this.providerToken ||
      differenceInMinutes(now, this.providerToken.issuedAt) >=
        TOKEN_LIFETIME_MINUTES
    ) {
      const {key, keyId, teamId} = this.settings;
      const jwt = new SignJWT()
        .setProtectedHeader({alg: 'ES256', kid: keyId})
        .setIssuer(teamId)
        .setIssuedAt(now)
        .sign(key);
      this.providerToken = {jwt, issuedAt: now};
    }
    return this.providerToken.jwt;
  }
}

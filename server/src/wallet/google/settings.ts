import {createPrivateKey} from 'node:crypto';
import * as z from 'zod';
import {hasSettingGroup, readCredentialFile} from '../../credentialFiles';
import {defineUrl, type Environment, parseEnvironment} from '../../settings';

const REQUIRED_NAMES = ['GOOGLE_WALLET_KEY', 'GOOGLE_WALLET_ISSUER_ID'];

function defineServiceUrl(defaultUrl: string) {
  return defineUrl(/^https?$/, defaultUrl).default(defaultUrl);
}

const environmentSchema = z.object({
  GOOGLE_WALLET_ISSUER_ID: z
    .string('must be the digits of an issuer ID')
    .regex(/^\d{1,30}$/),
  // Below Google's limit of 20, because the network does not keep requests evenly spaced.
  GOOGLE_WALLET_RATE: z.coerce
    .number('must be 5 or more requests per second')
    .min(5)
    .default(18),
  GOOGLE_WALLET_API_URL: defineServiceUrl(
    'https://walletobjects.googleapis.com',
  ),
  GOOGLE_WALLET_TOKEN_URL: defineServiceUrl(
    'https://oauth2.googleapis.com/token',
  ),
  GOOGLE_WALLET_SAVE_URL: defineServiceUrl('https://pay.google.com/gp/v/save'),
});

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z
    .string()
    .refine(pem => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
});

export function readGoogleSettings(environment: Environment) {
  if (!hasSettingGroup(environment, REQUIRED_NAMES)) return undefined;

  const variables = parseEnvironment(environmentSchema, environment);
  const account = readCredentialFile(
    environment,
    'GOOGLE_WALLET_KEY',
    'a service account’s JSON key',
    content =>
      serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content))),
  );
  return {
    issuerId: variables.GOOGLE_WALLET_ISSUER_ID,
    accountEmail: account.client_email,
    privateKey: account.private_key,
    requestsPerSecond: variables.GOOGLE_WALLET_RATE,
    apiUrl: variables.GOOGLE_WALLET_API_URL,
    tokenUrl: variables.GOOGLE_WALLET_TOKEN_URL,
    saveUrl: variables.GOOGLE_WALLET_SAVE_URL,
  };
}

export type GoogleSettings = NonNullable<ReturnType<typeof readGoogleSettings>>;

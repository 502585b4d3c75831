import {createPrivateKey} from 'node:crypto';
import * as z from 'zod';
import {hasSettingGroup, readCredentialFile} from '../credentialFiles';
import {
  defineUrl,
  type Environment,
  parseEnvironment,
  SettingsError,
} from '../settings';

const APNS_PRODUCTION_URL = 'https://api.push.apple.com';

export const apnsUrlSchema = defineUrl(/^https$/, APNS_PRODUCTION_URL).default(
  APNS_PRODUCTION_URL,
);

const appleIdSchema = z
  .string('must be 10 capital letters or digits')
  .regex(/^[A-Z0-9]{10}$/);

const environmentSchema = z.object({
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: z
    .string('must be a bundle identifier such as com.example.stampwell')
    .regex(/^[\w.-]+$/),
  APNS_URL: apnsUrlSchema,
});

const REQUIRED_NAMES = [
  'APNS_KEY',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
  'APNS_BUNDLE_ID',
];

export function readManagerPushSettings(environment: Environment) {
  if (!hasSettingGroup(environment, REQUIRED_NAMES)) return undefined;

  const variables = parseEnvironment(environmentSchema, environment);
  const key = readCredentialFile(
    environment,
    'APNS_KEY',
    'a .p8 key',
    createPrivateKey,
  );
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1')
    throw new SettingsError(
      'APNS_KEY must be a P-256 key, as in Apple’s .p8 files.',
    );

  return {
    key,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    bundleId: variables.APNS_BUNDLE_ID,
    apnsUrl: variables.APNS_URL,
  };
}

export type ManagerPushSettings = NonNullable<
  ReturnType<typeof readManagerPushSettings>
>;

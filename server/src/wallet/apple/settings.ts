import {createPrivateKey, X509Certificate} from 'node:crypto';
import * as z from 'zod';
import {hasSettingGroup, readCredentialFile} from '../../credentialFiles';
import {apnsUrlSchema} from '../../push/settings';
import {
  type Environment,
  parseEnvironment,
  SettingsError,
} from '../../settings';

const REQUIRED_NAMES = ['APPLE_PASS_CERT', 'APPLE_PASS_KEY', 'APPLE_WWDR_CERT'];

const environmentSchema = z.object({
  APPLE_PASS_KEY_PASSPHRASE: z.string().default(''),
  APPLE_PASS_APNS_URL: apnsUrlSchema,
  APPLE_PASS_PUSH_TYPE: z
    .enum(['background', 'alert'], 'must be background or alert')
    .optional(),
  APPLE_PASS_BULK_RATE: z.coerce
    .number('must be 5 or more passes per second')
    .min(5)
    .default(20),
});

function readCertificate(environment: Environment, name: string) {
  return readCredentialFile(
    environment,
    name,
    'a PEM certificate',
    content => new X509Certificate(content),
  );
}

function getSubjectAttribute(
  certificate: X509Certificate,
  attribute: string,
): string {
  const value = new RegExp(`^${attribute}=(.+)$`, 'm').exec(
    certificate.subject,
  )?.[1];
  if (!value) {
    throw new SettingsError(
      `APPLE_PASS_CERT must be a Pass Type ID certificate, but its subject has no ${attribute}.`,
    );
  }
  return value;
}

export function readAppleSettings(environment: Environment) {
  if (!hasSettingGroup(environment, REQUIRED_NAMES)) return undefined;

  const variables = parseEnvironment(environmentSchema, environment);
  const certificate = readCertificate(environment, 'APPLE_PASS_CERT');
  const wwdr = readCertificate(environment, 'APPLE_WWDR_CERT');
  const key = readCredentialFile(
    environment,
    'APPLE_PASS_KEY',
    'a PEM private key, with the right APPLE_PASS_KEY_PASSPHRASE if it is encrypted',
    content =>
      createPrivateKey({
        key: content,
        passphrase: variables.APPLE_PASS_KEY_PASSPHRASE,
      }),
  );

  if (key.asymmetricKeyType !== 'rsa')
    throw new SettingsError('APPLE_PASS_KEY must be an RSA key.');
  if (!certificate.checkPrivateKey(key))
    throw new SettingsError(
      'APPLE_PASS_KEY is not the key of APPLE_PASS_CERT.',
    );
  if (!certificate.verify(wwdr.publicKey))
    throw new SettingsError(
      'APPLE_WWDR_CERT is not the issuer of APPLE_PASS_CERT.',
    );

  return {
    passTypeId: getSubjectAttribute(certificate, 'UID'),
    teamId: getSubjectAttribute(certificate, 'OU'),
    certificates: {
      signerCert: certificate.toString(),
      signerKey: key.export({type: 'pkcs8', format: 'pem'}).toString(),
      wwdr: wwdr.toString(),
    },
    expiryDates: {
      APPLE_PASS_CERT: new Date(certificate.validTo),
      APPLE_WWDR_CERT: new Date(wwdr.validTo),
    },
    apnsUrl: variables.APPLE_PASS_APNS_URL,
    pushType: variables.APPLE_PASS_PUSH_TYPE,
    bulkPassesPerSecond: variables.APPLE_PASS_BULK_RATE,
  };
}

export type AppleSettings = NonNullable<ReturnType<typeof readAppleSettings>>;

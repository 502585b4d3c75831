import {generateKeyPairSync, type KeyObject, randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {addYears, subYears} from 'date-fns';
import {mapValues} from 'es-toolkit';
import {md, pki} from 'node-forge';

export const PASS_TYPE_ID = 'pass.example.stampwell';
export const TEAM_ID = 'TEAM123456';
export const APNS_KEY_ID = 'KEY1234567';
export const BUNDLE_ID = 'example.stampwell';
export const ISSUER_ID = '3388000000012345678';
export const SERVICE_ACCOUNT_EMAIL = 'wallet@stampwell.example';

const UID_OID = '0.9.2342.19200300.100.1.1';
const IP_ADDRESS_NAME_TYPE = 7;
const CA_EXTENSIONS = [
  {name: 'basicConstraints', cA: true},
  {name: 'keyUsage', keyCertSign: true},
];

/** A certificate and its private key, as PEM. */
interface Identity {
  cert: string;
  key: string;
}

interface IdentityOptions {
  /** Without one, the certificate is self-signed. */
  issuer?: Identity;
  attributes?: pki.CertificateField[];
  extensions?: object[];
  expiresAt?: Date;
}

function exportPem(key: KeyObject): string {
  return key.export({type: 'pkcs8', format: 'pem'}).toString();
}

function generateRsaKey(): string {
  return exportPem(
    generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey,
  );
}

function createIdentity(
  commonName: string,
  {
    issuer,
    attributes = [],
    extensions = [],
    expiresAt = addYears(new Date(), 1),
  }: IdentityOptions,
): Identity {
  const key = generateRsaKey();
  const {n: modulus, e: exponent} = pki.privateKeyFromPem(key);
  const subject = [{name: 'commonName', value: commonName}, ...attributes];

  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(modulus, exponent);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = subYears(expiresAt, 2);
  certificate.validity.notAfter = expiresAt;
  certificate.setSubject(subject);
  certificate.setIssuer(
    issuer ? pki.certificateFromPem(issuer.cert).subject.attributes : subject,
  );
  certificate.setExtensions(extensions);
  certificate.sign(
    pki.privateKeyFromPem(issuer?.key ?? key),
    md.sha256.create(),
  );
  return {cert: pki.certificateToPem(certificate), key};
}

/** Makes throwaway equivalents of Apple's and Google's credentials, in a temporary directory. */
export function createCredentials(passExpiresAt?: Date) {
  const root = createIdentity('Stand-in Root CA', {extensions: CA_EXTENSIONS});
  const wwdr = createIdentity('Stand-in WWDR', {
    issuer: root,
    extensions: CA_EXTENSIONS,
  });
  const pass = createIdentity(`Pass Type ID: ${PASS_TYPE_ID}`, {
    issuer: wwdr,
    attributes: [
      {type: UID_OID, value: PASS_TYPE_ID},
      {shortName: 'OU', value: TEAM_ID},
    ],
    extensions: [{name: 'extKeyUsage', clientAuth: true}],
    expiresAt: passExpiresAt,
  });
  const apnsServer = createIdentity('Stand-in APNs', {
    issuer: root,
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [{type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1'}],
      },
    ],
  });
  const apnsKey = exportPem(
    generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey,
  );
  const googleKey = generateRsaKey();

  const directory = mkdtempSync(join(tmpdir(), 'stampwell-credentials-'));
  const contents = {
    NODE_EXTRA_CA_CERTS: root.cert,
    APPLE_WWDR_CERT: wwdr.cert,
    APPLE_PASS_CERT: pass.cert,
    APPLE_PASS_KEY: pass.key,
    APNS_KEY: apnsKey,
    GOOGLE_WALLET_KEY: JSON.stringify({
      type: 'service_account',
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: googleKey,
    }),
  };
  for (const [name, content] of Object.entries(contents))
    writeFileSync(join(directory, name), content);

  return {
    rootCert: root.cert,
    apnsServer,
    apnsKey,
    googleKey,
    /** By the name of the setting that takes each file. */
    paths: mapValues(contents, (_content, name) => join(directory, name)),
    deleteFiles: () => rmSync(directory, {recursive: true}),
  };
}

export type Credentials = ReturnType<typeof createCredentials>;

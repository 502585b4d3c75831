import assert from 'node:assert';
import {hash, verify, X509Certificate} from 'node:crypto';
import {isEqual, mapValues, uniqBy} from 'es-toolkit';
import {unzipSync} from 'fflate';
import {asn1, pkcs7, pki} from 'node-forge';
import * as z from 'zod';

const fieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  value: z.string(),
  changeMessage: z.string().optional(),
});
const styleSchema = z.record(z.string(), z.array(fieldSchema)).optional();
const colorSchema = z.string().regex(/^rgb\(\d+, \d+, \d+\)$/);

const passJsonSchema = z.looseObject({
  formatVersion: z.literal(1),
  passTypeIdentifier: z.string(),
  teamIdentifier: z.string(),
  serialNumber: z.string().min(1),
  organizationName: z.string().min(1),
  description: z.string().min(1),
  webServiceURL: z.url(),
  authenticationToken: z.string().min(16),
  backgroundColor: colorSchema,
  foregroundColor: colorSchema,
  voided: z.boolean().optional(),
  storeCard: styleSchema,
  eventTicket: styleSchema,
});

/** Checks that `signature` covers `manifest` and chains to `rootCert`, and returns the signer's subject. */
function verifySignature(
  signature: Buffer,
  manifest: Buffer,
  rootCert: string,
): string[] {
  const message = pkcs7.messageFromAsn1(
    asn1.fromDer(signature.toString('binary')),
  );
  assert('certificates' in message, 'The signature has no certificates');
  const certificates = message.certificates.map(
    certificate => new X509Certificate(pki.certificateToPem(certificate)),
  );
  const wwdr = certificates.find(certificate =>
    certificate.verify(new X509Certificate(rootCert).publicKey),
  );
  const signer =
    wwdr &&
    certificates.find(certificate => certificate.verify(wwdr.publicKey));
  assert(signer, 'The signature does not chain to the root certificate');
  assert(new Date(signer.validTo) > new Date(), 'The certificate has expired');

  const {authenticatedAttributes, signature: signatureValue} =
    message.rawCapture;
  const attributeSet = asn1.create(
    asn1.Class.UNIVERSAL,
    asn1.Type.SET,
    true,
    authenticatedAttributes,
  );
  const signedBytes = Buffer.from(
    asn1.toDer(attributeSet).getBytes(),
    'binary',
  );
  assert(
    signedBytes.includes(hash('sha1', manifest, 'buffer')) &&
      verify(
        'sha1',
        signedBytes,
        signer.publicKey,
        Buffer.from(signatureValue, 'binary'),
      ),
    'The signature does not match manifest.json',
  );
  return signer.subject.split('\n');
}

/** Opens a .pkpass, and throws for the faults that make Wallet reject one. */
export function openPassArchive(archive: Uint8Array, rootCert: string) {
  const files = mapValues(unzipSync(archive), file => Buffer.from(file));
  const {signature, 'manifest.json': manifest, ...contents} = files;
  assert(signature && manifest, 'signature or manifest.json is missing');
  assert(contents['icon.png'], 'icon.png is missing');
  assert(
    isEqual(
      JSON.parse(String(manifest)),
      mapValues(contents, file => hash('sha1', file)),
    ),
    'manifest.json does not match the files',
  );

  const json = passJsonSchema.parse(JSON.parse(String(files['pass.json'])));
  const subject = verifySignature(signature, manifest, rootCert);
  assert(
    subject.includes(`UID=${json.passTypeIdentifier}`) &&
      subject.includes(`OU=${json.teamIdentifier}`),
    'passTypeIdentifier or teamIdentifier does not match the certificate',
  );

  const style = json.storeCard ?? json.eventTicket;
  assert(style, 'pass.json has no style key');
  const fields = Object.values(style).flat();
  assert.equal(
    uniqBy(fields, field => field.key).length,
    fields.length,
    'Field keys are not unique',
  );
  return {files, json, fields};
}

export type PassArchive = ReturnType<typeof openPassArchive>;

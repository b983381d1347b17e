import { KeyObject, subtle, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';
import { CmsDocumentSigner } from '../src/adapters/cmsDocumentSigner.js';
import type { DocumentSigner } from '../src/adapters/documentSigner.js';
import {
  parseSigningCredentials,
  type PemCredentials,
} from '../src/adapters/signingCredentials.js';

const COMMON_NAME_OID = '2.5.4.3';

type SigningEnvironment = { SIGNING_KEY_FILE: string; SIGNING_CERTIFICATE_FILE: string };

/** The certificate is self-signed. Its validity covers the dates of demo data and fake clocks. */
async function generateCredentials(): Promise<PemCredentials> {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const { privateKey, publicKey } = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const commonName = new pkijs.AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new asn1js.Utf8String({ value: 'Quadra development only' }),
  });
  const name = new pkijs.RelativeDistinguishedNames({ typesAndValues: [commonName] });
  const certificate = new pkijs.Certificate({
    serialNumber: new asn1js.Integer({ value: 1 }),
    issuer: name,
    subject: name,
    notBefore: new pkijs.Time({ value: new Date('2020-01-01') }),
    notAfter: new pkijs.Time({ value: new Date('2049-01-01') }),
  });
  await certificate.subjectPublicKeyInfo.importKey(publicKey);
  await certificate.sign(privateKey, 'SHA-256');

  const certificateDer = Buffer.from(certificate.toSchema().toBER());
  return {
    keyPem: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
    certificatePem: new X509Certificate(certificateDer).toString(),
  };
}

/** Returns a signer with a new key that is stored nowhere. */
export async function createTemporarySigner(): Promise<DocumentSigner> {
  return new CmsDocumentSigner(parseSigningCredentials(await generateCredentials()));
}

/** Generates a key and a certificate in `directory` once, and returns the settings that name them. */
export async function createSigningFilesIfMissing(directory: string): Promise<SigningEnvironment> {
  const keyPath = join(directory, 'key.pem');
  const certificatePath = join(directory, 'certificate.pem');
  if (!existsSync(keyPath) || !existsSync(certificatePath)) {
    const { keyPem, certificatePem } = await generateCredentials();
    await mkdir(directory, { recursive: true });
    await writeFile(keyPath, keyPem, { mode: 0o600 });
    await writeFile(certificatePath, certificatePem);
  }
  return { SIGNING_KEY_FILE: keyPath, SIGNING_CERTIFICATE_FILE: certificatePath };
}

import { createPrivateKey, X509Certificate, type KeyObject, type webcrypto } from 'node:crypto';
import { StartupError } from '../common/startup.js';

const RSA_MIN_MODULUS_BITS = 2048;
const PEM_CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** Web Crypto's name for each of OpenSSL's. */
const CURVE_NAMES: Record<string, string> = {
  prime256v1: 'P-256',
  secp384r1: 'P-384',
  secp521r1: 'P-521',
};

type KeyAlgorithm = webcrypto.RsaHashedImportParams | webcrypto.EcKeyImportParams;

export type PemCredentials = { keyPem: string; certificatePem: string };

export type SigningCredentials = {
  privateKey: KeyObject;
  keyAlgorithm: KeyAlgorithm;
  certificate: X509Certificate;
  issuerCertificates: X509Certificate[];
};

function createConfigurationError(message: string): StartupError {
  return new StartupError(`Invalid configuration: ${message}`);
}

function parsePrivateKey(keyPem: string): KeyObject {
  try {
    // Without a passphrase, OpenSSL could prompt for one.
    return createPrivateKey({ key: keyPem, passphrase: '' });
  } catch {
    throw createConfigurationError('SIGNING_KEY_FILE is not an unencrypted PEM private key');
  }
}

function getKeyAlgorithm({ asymmetricKeyType, asymmetricKeyDetails }: KeyObject): KeyAlgorithm {
  const { modulusLength = 0, namedCurve = '' } = asymmetricKeyDetails ?? {};
  if (asymmetricKeyType === 'rsa' && modulusLength >= RSA_MIN_MODULUS_BITS) {
    return { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };
  }
  if (asymmetricKeyType === 'ec' && CURVE_NAMES[namedCurve]) {
    return { name: 'ECDSA', namedCurve: CURVE_NAMES[namedCurve] };
  }
  throw createConfigurationError(
    `SIGNING_KEY_FILE must be an RSA key of at least ${RSA_MIN_MODULUS_BITS} bits, ` +
      `or an EC key on ${Object.values(CURVE_NAMES).join(', ')}`,
  );
}

function parseCertificates(certificatePem: string): X509Certificate[] {
  const blocks = certificatePem.match(PEM_CERTIFICATE_PATTERN) ?? [];
  try {
    return blocks.map(block => new X509Certificate(block));
  } catch {
    throw createConfigurationError('SIGNING_CERTIFICATE_FILE has a malformed certificate');
  }
}

/** Throws a StartupError for unusable files. An expired certificate passes, since it stops only signing. */
export function parseSigningCredentials({
  keyPem,
  certificatePem,
}: PemCredentials): SigningCredentials {
  const privateKey = parsePrivateKey(keyPem);
  const keyAlgorithm = getKeyAlgorithm(privateKey);
  const [certificate, ...issuerCertificates] = parseCertificates(certificatePem);
  if (!certificate) {
    throw createConfigurationError('SIGNING_CERTIFICATE_FILE has no PEM certificate');
  }
  if (!certificate.checkPrivateKey(privateKey)) {
    throw createConfigurationError(
      'SIGNING_KEY_FILE does not match the first certificate in SIGNING_CERTIFICATE_FILE',
    );
  }
  return { privateKey, keyAlgorithm, certificate, issuerCertificates };
}

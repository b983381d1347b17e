import { createHash, subtle, type X509Certificate } from 'node:crypto';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';
import type { SignatureRequest } from './documentSigner.js';
import type { SigningCredentials } from './signingCredentials.js';

const ATTRIBUTE_OIDS = {
  commonName: '2.5.4.3',
  contentType: '1.2.840.113549.1.9.3',
  documentIdentifier: '0.9.2342.19200300.100.1.11',
  emailAddress: '1.2.840.113549.1.9.1',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  signingTime: '1.2.840.113549.1.9.5',
  telephoneNumber: '2.5.4.20',
  userId: '0.9.2342.19200300.100.1.1',
};

const UTC_TIME_MAX_YEAR = 2049;

function createAttribute(name: keyof typeof ATTRIBUTE_OIDS, value: object): pkijs.Attribute {
  return new pkijs.Attribute({ type: ATTRIBUTE_OIDS[name], values: [value] });
}

/** CMS requires whole seconds, and UTCTime for every year that it can represent. */
function encodeTime(instant: Date): object {
  const valueDate = new Date(instant);
  valueDate.setUTCMilliseconds(0);
  return valueDate.getUTCFullYear() <= UTC_TIME_MAX_YEAR
    ? new asn1js.UTCTime({ valueDate })
    : new asn1js.GeneralizedTime({ valueDate });
}

/** RFC 5035's SigningCertificateV2, with one ESSCertIDv2 and its default algorithm, SHA-256. */
function encodeCertificateReference({ raw }: X509Certificate): object {
  const hash = new asn1js.OctetString({ valueHex: createHash('sha256').update(raw).digest() });
  const certificateId = new asn1js.Sequence({ value: [hash] });
  return new asn1js.Sequence({ value: [new asn1js.Sequence({ value: [certificateId] })] });
}

function encodeDer(object: pkijs.Attribute | pkijs.ContentInfo): Buffer {
  return Buffer.from(object.toSchema().toBER());
}

function createSignedAttributes(
  request: SignatureRequest,
  certificate: X509Certificate,
): pkijs.SignedAndUnsignedAttributes {
  const { documentId, pdfDigest, signer, signedAt } = request;
  const attributes = [
    createAttribute('contentType', new asn1js.ObjectIdentifier({ value: pkijs.ContentInfo.DATA })),
    createAttribute('messageDigest', new asn1js.OctetString({ valueHex: pdfDigest })),
    createAttribute('signingCertificateV2', encodeCertificateReference(certificate)),
    createAttribute('documentIdentifier', new asn1js.Utf8String({ value: documentId })),
    createAttribute('userId', new asn1js.Utf8String({ value: signer.id })),
    createAttribute('commonName', new asn1js.Utf8String({ value: signer.name })),
  ];
  if (signedAt) {
    attributes.push(createAttribute('signingTime', encodeTime(signedAt)));
  }
  if (signer.email) {
    attributes.push(createAttribute('emailAddress', new asn1js.IA5String({ value: signer.email })));
  }
  if (signer.phone) {
    attributes.push(
      createAttribute('telephoneNumber', new asn1js.PrintableString({ value: signer.phone })),
    );
  }

  // DER orders the members of a SET by their encoding, and pkijs keeps the given order.
  attributes.sort((left, right) => Buffer.compare(encodeDer(left), encodeDer(right)));
  return new pkijs.SignedAndUnsignedAttributes({ type: 0, attributes });
}

export async function createCmsSignature(
  { privateKey, keyAlgorithm, certificate, issuerCertificates }: SigningCredentials,
  request: SignatureRequest,
): Promise<Buffer> {
  const operatorCertificate = pkijs.Certificate.fromBER(certificate.raw);
  const { issuer, serialNumber } = operatorCertificate;
  const signedData = new pkijs.SignedData({
    // The absence of eContent makes the signature detached.
    encapContentInfo: new pkijs.EncapsulatedContentInfo({ eContentType: pkijs.ContentInfo.DATA }),
    certificates: [
      operatorCertificate,
      ...issuerCertificates.map(({ raw }) => pkijs.Certificate.fromBER(raw)),
    ],
    signerInfos: [
      new pkijs.SignerInfo({
        version: 1,
        sid: new pkijs.IssuerAndSerialNumber({ issuer, serialNumber }),
        signedAttrs: createSignedAttributes(request, certificate),
      }),
    ],
  });

  const keyDer = privateKey.export({ type: 'pkcs8', format: 'der' });
  const cryptoKey = await subtle.importKey('pkcs8', keyDer, keyAlgorithm, false, ['sign']);
  await signedData.sign(cryptoKey, 0, 'SHA-256');

  return encodeDer(
    new pkijs.ContentInfo({
      contentType: pkijs.ContentInfo.SIGNED_DATA,
      content: signedData.toSchema() as asn1js.Sequence,
    }),
  );
}

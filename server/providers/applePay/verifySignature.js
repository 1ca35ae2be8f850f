import { Certificate, ContentInfo, SignedData } from 'pkijs';
import { InvalidTokenError } from './paymentToken.js';

const LEAF_OID = '1.2.840.113635.100.6.29';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.14';
const SIGNING_TIME_OID = '1.2.840.113549.1.9.5';
const SIGNING_WINDOW_MS = 5 * 60_000;

function findCertificate({ certificates }, oid) {
  const certificate = certificates.find(({ extensions }) => extensions?.some(({ extnID }) => extnID === oid));
  if (!certificate) throw new InvalidTokenError(`signature has no certificate with the extension ${oid}`);
  return certificate;
}

function checkSigningTime({ signerInfos }, requestedAt) {
  const attribute = signerInfos[0].signedAttrs.attributes.find(({ type }) => type === SIGNING_TIME_OID);
  const isWithinWindow = Math.abs(requestedAt - attribute.values[0].toDate()) <= SIGNING_WINDOW_MS;
  if (!isWithinWindow) throw new InvalidTokenError('signing time is more than 5 minutes from requestedAt');
}

/** Throws unless Apple signed `paymentData` near `requestedAt`. `rootCertificate` is an X509Certificate. */
export async function verifySignature({ signature, data, header }, { rootCertificate, requestedAt }) {
  const signedData = new SignedData({ schema: ContentInfo.fromBER(signature).content });
  // pkijs would verify embedded content in place of the token's fields.
  if (signedData.encapContentInfo.eContent) throw new InvalidTokenError('signature is not detached');

  const leaf = findCertificate(signedData, LEAF_OID);
  const intermediate = findCertificate(signedData, INTERMEDIATE_OID);
  signedData.certificates = [leaf, intermediate];
  const signedBytes = Buffer.concat([
    header.ephemeralPublicKey,
    data,
    header.transactionId,
    header.applicationData,
  ]);
  const result = await signedData
    .verify({
      signer: 0,
      data: signedBytes,
      trustedCerts: [Certificate.fromBER(rootCertificate.raw)],
      checkChain: true,
      checkDate: requestedAt,
      extendedMode: true,
    })
    .catch(() => undefined);
  if (
    !result?.signatureVerified ||
    result.signerCertificate !== leaf ||
    result.certificatePath[1] !== intermediate
  ) {
    throw new InvalidTokenError('signature or its chain to APPLE_PAY_ROOT_CERTIFICATE_FILE is invalid');
  }
  checkSigningTime(signedData, requestedAt);
}

import { createCipheriv, diffieHellman, generateKeyPairSync, hash, randomBytes } from 'node:crypto';
import { TEST_CARDS } from '../../support/factories.js';
import { CA_EXTENSIONS, runOpenSsl } from './certificates.js';

export const CRYPTOGRAM = 'secret-cryptogram';

const MERCHANT_IDENTIFIER = 'merchant.test.hobandhatch';
const LEAF_OID = '1.2.840.113635.100.6.29';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.14';

function exportPublicKey(publicKey) {
  return publicKey.export({ format: 'der', type: 'spki' });
}

function buildCredential({ amountPence, cardNumber = TEST_CARDS.visa, currencyCode = '826' }) {
  return JSON.stringify({
    applicationPrimaryAccountNumber: cardNumber,
    applicationExpirationDate: '391231',
    currencyCode,
    transactionAmount: amountPence,
    deviceManufacturerIdentifier: '040010030273',
    paymentDataType: '3DSecure',
    paymentData: { onlinePaymentCryptogram: CRYPTOGRAM, eciIndicator: '5' },
  });
}

function encryptCredential(plaintext, { merchantKey, merchantIdentifier = MERCHANT_IDENTIFIER }) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyMaterial = Buffer.concat([
    Buffer.from('00000001', 'hex'),
    diffieHellman({ privateKey, publicKey: merchantKey.publicKey }),
    Buffer.from('\rid-aes256-GCMApple'),
    hash('sha256', merchantIdentifier, 'buffer'),
  ]);
  const cipher = createCipheriv('aes-256-gcm', hash('sha256', keyMaterial, 'buffer'), Buffer.alloc(16));
  const data = Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  return { data, ephemeralPublicKey: exportPublicKey(publicKey) };
}

function signContent(content, { chain: { leaf, intermediate }, isContentEmbedded }) {
  const signer = {
    signer: leaf.certificatePath,
    inkey: leaf.keyPath,
    certfile: intermediate.certificatePath,
  };
  const format = { binary: true, outform: 'DER', md: 'sha256', ...(isContentEmbedded && { nodetach: true }) };
  return runOpenSsl('cms', { sign: true, ...format, ...signer }, content);
}

function createToken(options) {
  const { data, ephemeralPublicKey } = encryptCredential(
    options.plaintext ?? buildCredential(options),
    options,
  );
  const transactionId = randomBytes(32);
  const applicationData = hash('sha256', options.orderId, 'buffer');
  const signature = signContent(
    Buffer.concat([ephemeralPublicKey, data, transactionId, applicationData]),
    options,
  );
  return {
    transactionIdentifier: transactionId.toString('hex').toUpperCase(),
    paymentMethod: { displayName: 'Visa 4242', network: 'Visa', type: 'debit' },
    paymentData: {
      version: 'EC_v1',
      data: data.toString('base64'),
      signature: signature.toString('base64'),
      header: {
        ephemeralPublicKey: ephemeralPublicKey.toString('base64'),
        publicKeyHash: hash('sha256', exportPublicKey(options.merchantKey.publicKey), 'base64'),
        transactionId: transactionId.toString('hex'),
        applicationData: applicationData.toString('hex'),
      },
    },
  };
}

/** Issues EC_v1 tokens as Apple does, under a certificate chain of its own. */
export function createApplePayIssuer({ createCertificate, createKey }) {
  function createChain({
    root = createCertificate({ name: 'Test root', extensions: CA_EXTENSIONS, namedCurve: 'P-384' }),
    intermediateOid = INTERMEDIATE_OID,
    leafOid = LEAF_OID,
  } = {}) {
    const extensions = [...CA_EXTENSIONS, `${intermediateOid}=ASN1:NULL`];
    const intermediate = createCertificate({ name: 'Test intermediate', issuer: root, extensions });
    const leaf = createCertificate({
      name: 'Test leaf',
      issuer: intermediate,
      extensions: [`${leafOid}=ASN1:NULL`],
    });
    return { root, intermediate, leaf };
  }

  const chain = createChain();
  const merchantKey = createKey();
  return {
    chain,
    createChain,
    createToken: (options) => createToken({ chain, merchantKey, ...options }),
    environment: {
      APPLE_PAY_MERCHANT_ID: MERCHANT_IDENTIFIER,
      APPLE_PAY_KEY_FILES: merchantKey.keyPath,
      APPLE_PAY_ROOT_CERTIFICATE_FILE: chain.root.certificatePath,
    },
  };
}

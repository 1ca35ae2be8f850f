import { createDecipheriv, createHash, createPublicKey, diffieHellman, hash } from 'node:crypto';
import { InvalidTokenError } from './paymentToken.js';

const SPKI_ENCODING = { format: 'der', type: 'spki' };
const KDF_COUNTER = Buffer.from([0, 0, 0, 1]);
const KDF_ALGORITHM_ID = '\x0did-aes256-GCM';
const INITIALIZATION_VECTOR = Buffer.alloc(16);
const AUTH_TAG_LENGTH = 16;

function findPrivateKey(privateKeys, publicKeyHash) {
  const privateKey = privateKeys.find((key) =>
    hash('sha256', createPublicKey(key).export(SPKI_ENCODING), 'buffer').equals(publicKeyHash),
  );
  if (!privateKey) throw new InvalidTokenError('publicKeyHash matches no key in APPLE_PAY_KEY_FILES');
  return privateKey;
}

/** The single-step key derivation of NIST SP 800-56A, with Apple's parameters. */
function deriveSymmetricKey(header, { privateKeys, merchantIdentifier }) {
  const sharedSecret = diffieHellman({
    privateKey: findPrivateKey(privateKeys, header.publicKeyHash),
    publicKey: createPublicKey({ key: header.ephemeralPublicKey, ...SPKI_ENCODING }),
  });
  return createHash('sha256')
    .update(KDF_COUNTER)
    .update(sharedSecret)
    .update(KDF_ALGORITHM_ID)
    .update('Apple')
    .update(hash('sha256', merchantIdentifier, 'buffer'))
    .digest();
}

/** The result holds the device card number. It must not be stored, logged or attached to an error. */
export function decryptPaymentData({ data, header }, merchant) {
  const key = deriveSymmetricKey(header, merchant);
  const decipher = createDecipheriv('aes-256-gcm', key, INITIALIZATION_VECTOR, {
    authTagLength: AUTH_TAG_LENGTH,
  });
  try {
    decipher.setAuthTag(data.subarray(-AUTH_TAG_LENGTH));
    return JSON.parse(Buffer.concat([decipher.update(data.subarray(0, -AUTH_TAG_LENGTH)), decipher.final()]));
  } catch {
    throw new InvalidTokenError('data does not decrypt to JSON with APPLE_PAY_MERCHANT_ID');
  }
}

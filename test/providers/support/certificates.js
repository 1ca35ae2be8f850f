/** Keys, certificates and CMS signatures come from OpenSSL, so that pkijs is not checked against itself. */
import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const CA_EXTENSIONS = ['basicConstraints=critical,CA:TRUE', 'keyUsage=critical,keyCertSign,cRLSign'];

export function runOpenSsl(command, options, input) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) =>
    value === true ? [`-${name}`] : [`-${name}`, String(value)],
  );
  return execFileSync('openssl', [command, ...optionArguments], { input, stdio: 'pipe' });
}

/** Creates keys and certificates as files in a temporary directory. */
export function createKeyStore() {
  const directory = mkdtempSync(join(tmpdir(), 'hob-and-hatch-keys-'));

  function writeFile(contents) {
    const path = join(directory, randomUUID());
    writeFileSync(path, contents);
    return path;
  }

  function createKey(namedCurve = 'P-256') {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve });
    return { publicKey, keyPath: writeFile(privateKey.export({ format: 'pem', type: 'pkcs8' })) };
  }

  /** The certificate is valid for 2 days from now, and self-signed without `issuer`. */
  function createCertificate({ name, issuer, extensions, namedCurve }) {
    const { keyPath } = createKey(namedCurve);
    const signingRequest = runOpenSsl('req', { new: true, key: keyPath, subj: `/CN=${name}` });
    const options = {
      req: true,
      sha256: true,
      days: 2,
      set_serial: randomInt(1, 2 ** 40),
      extfile: writeFile(extensions.join('\n')),
      ...(issuer ? { CA: issuer.certificatePath, CAkey: issuer.keyPath } : { signkey: keyPath }),
    };
    return { keyPath, certificatePath: writeFile(runOpenSsl('x509', options, signingRequest)) };
  }

  return {
    writeFile,
    createKey,
    createCertificate,
    deleteFiles: () => rmSync(directory, { recursive: true }),
  };
}

/** Returns `{ certificatePath, tlsOptions }` for a TLS server on 127.0.0.1. */
export function createLoopbackCertificate({ createCertificate }) {
  const { certificatePath, keyPath } = createCertificate({
    name: 'Mock',
    extensions: ['subjectAltName=IP:127.0.0.1'],
  });
  return { certificatePath, tlsOptions: { cert: readFileSync(certificatePath), key: readFileSync(keyPath) } };
}

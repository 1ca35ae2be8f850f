/** Schemas for the providers' environment variables. No message repeats a value, because it may be a secret. */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const HTTPS_MESSAGE = 'set it to an https:// URL';

function createFileSchema(description, parseContents) {
  const message = `set it to the path of a readable file that holds ${description}`;
  return z.string(message).transform((path, context) => {
    try {
      return parseContents(readFileSync(path));
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

export function createListSchema(itemSchema) {
  return z.preprocess((text = '') => text.split(',').map((item) => item.trim()), z.array(itemSchema));
}

export function createCredentialSchema(description) {
  return z.string(`set it to ${description}`).regex(/^[!-~]+$/, 'use only visible ASCII characters');
}

/** Credentials are sent to this URL, so it may use plain HTTP only on loopback. */
export const serviceUrlSchema = z
  .url(HTTPS_MESSAGE)
  .pipe(z.string().regex(/^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))[^@]*$/, HTTPS_MESSAGE))
  .transform((url) => url.replace(/\/$/, ''));

export const p256KeyFileSchema = createFileSchema('a P-256 private key in PEM format', (contents) => {
  const privateKey = createPrivateKey(contents);
  z.literal('prime256v1').parse(privateKey.asymmetricKeyDetails.namedCurve);
  return privateKey;
});

export const certificateFileSchema = createFileSchema(
  'an X.509 certificate',
  (contents) => new X509Certificate(contents),
);

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine(createPrivateKey),
  token_uri: serviceUrlSchema,
});

export const serviceAccountFileSchema = createFileSchema("a service account's JSON key", (contents) =>
  serviceAccountSchema.parse(JSON.parse(contents)),
);

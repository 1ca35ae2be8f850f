import { z } from 'zod';

const MAX_FIELD_LENGTH = 16_384;

const base64Schema = z
  .base64()
  .max(MAX_FIELD_LENGTH)
  .transform((text) => Buffer.from(text, 'base64'));
const hexSchema = z
  .string()
  .regex(/^([0-9a-f]{2}){1,100}$/i)
  .transform((text) => Buffer.from(text, 'hex'));

const tokenSchema = z.object({
  paymentData: z.object({
    version: z.literal('EC_v1'),
    data: base64Schema,
    signature: base64Schema,
    header: z.object({
      ephemeralPublicKey: base64Schema,
      publicKeyHash: base64Schema,
      transactionId: hexSchema,
      applicationData: hexSchema,
    }),
  }),
});

/** A failed check of a token. Its message holds nothing from the token, so it is safe to log. */
export class InvalidTokenError extends Error {}

/** Returns the token's `paymentData` with its binary fields as Buffers, or undefined when it is malformed. */
export function parsePaymentData(token) {
  return tokenSchema.safeParse(token).data?.paymentData;
}

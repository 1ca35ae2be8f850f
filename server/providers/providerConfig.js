import { z } from 'zod';
import { parseEnvironment } from '../platform/runtime/config.js';
import {
  certificateFileSchema,
  createCredentialSchema,
  createListSchema,
  p256KeyFileSchema,
  serviceAccountFileSchema,
  serviceUrlSchema,
} from './variableSchemas.js';

const commonSchema = z.object({
  PROVIDER_REQUEST_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(30_000),
});

function getDefaultSdkUrl(apiUrl) {
  const isSandbox = new URL(apiUrl).hostname.endsWith('.sandbox.paypal.com');
  return `https://${isSandbox ? 'www.sandbox.paypal.com' : 'www.paypal.com'}/web-sdk/v6/core`;
}

const paypalSchema = z
  .object({
    PAYPAL_CLIENT_ID: createCredentialSchema("the PayPal app's client id"),
    PAYPAL_CLIENT_SECRET: createCredentialSchema("the PayPal app's secret"),
    PAYPAL_WEBHOOK_ID: createCredentialSchema("the id of the PayPal app's webhook"),
    PAYPAL_METHODS: createListSchema(z.enum(['card', 'paypal'])).default(['card', 'paypal']),
    PAYPAL_API_URL: serviceUrlSchema.default('https://api-m.paypal.com'),
    PAYPAL_SDK_URL: serviceUrlSchema.optional(),
    PUBLIC_URL: serviceUrlSchema,
  })
  .transform((variables) => ({
    clientId: variables.PAYPAL_CLIENT_ID,
    clientSecret: variables.PAYPAL_CLIENT_SECRET,
    webhookId: variables.PAYPAL_WEBHOOK_ID,
    webhookUrls: variables.PAYPAL_METHODS.map((method) => `${variables.PUBLIC_URL}/webhooks/${method}`),
    methods: variables.PAYPAL_METHODS,
    apiUrl: variables.PAYPAL_API_URL,
    sdkUrl: variables.PAYPAL_SDK_URL ?? getDefaultSdkUrl(variables.PAYPAL_API_URL),
    publicUrl: variables.PUBLIC_URL,
  }));

const applePaySchema = z
  .object({
    APPLE_PAY_MERCHANT_ID: createCredentialSchema('the Apple merchant identifier'),
    APPLE_PAY_KEY_FILES: createListSchema(p256KeyFileSchema),
    APPLE_PAY_ROOT_CERTIFICATE_FILE: certificateFileSchema,
  })
  .transform((variables) => ({
    merchantIdentifier: variables.APPLE_PAY_MERCHANT_ID,
    privateKeys: variables.APPLE_PAY_KEY_FILES,
    rootCertificate: variables.APPLE_PAY_ROOT_CERTIFICATE_FILE,
  }));

const iwocaPaySchema = z
  .object({
    IWOCAPAY_SELLER_ID: createCredentialSchema('the iwocaPay seller id'),
    IWOCAPAY_ACCESS_TOKEN: createCredentialSchema('the iwocaPay seller access token'),
    IWOCAPAY_MIN_AMOUNT_PENCE: z.coerce.number().int().min(1).default(1000),
    IWOCAPAY_MAX_AMOUNT_PENCE: z.coerce.number().int().default(3_000_000),
    IWOCAPAY_API_URL: serviceUrlSchema.default('https://www.iwoca.co.uk'),
    PUBLIC_URL: serviceUrlSchema,
  })
  .refine((variables) => variables.IWOCAPAY_MIN_AMOUNT_PENCE <= variables.IWOCAPAY_MAX_AMOUNT_PENCE, {
    path: ['IWOCAPAY_MAX_AMOUNT_PENCE'],
    error: 'set it to at least IWOCAPAY_MIN_AMOUNT_PENCE',
  })
  .transform((variables) => ({
    sellerId: variables.IWOCAPAY_SELLER_ID,
    accessToken: variables.IWOCAPAY_ACCESS_TOKEN,
    minAmountPence: variables.IWOCAPAY_MIN_AMOUNT_PENCE,
    maxAmountPence: variables.IWOCAPAY_MAX_AMOUNT_PENCE,
    apiUrl: variables.IWOCAPAY_API_URL,
  }));

const smtpSchema = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'set it to smtps://USER:PASSWORD@HOST:465 or smtp://USER:PASSWORD@HOST:587',
    }),
    MAIL_FROM: z.string("set it to the sender's email address").includes('@'),
  })
  .transform((variables) => ({ url: variables.SMTP_URL, from: variables.MAIL_FROM }));

const apnsSchema = z
  .object({
    APNS_KEY_FILE: p256KeyFileSchema,
    APNS_KEY_ID: createCredentialSchema('the id of the APNs key'),
    APNS_TEAM_ID: createCredentialSchema('the Apple team id'),
    APNS_TOPIC: createCredentialSchema("the app's bundle id").default('uk.co.hobandhatch.app'),
    APNS_URL: z.url({ protocol: /^https$/ }).default('https://api.push.apple.com'),
  })
  .transform((variables) => ({
    privateKey: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    topic: variables.APNS_TOPIC,
    apiUrl: variables.APNS_URL,
  }));

const fcmSchema = z
  .object({
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    FCM_URL: serviceUrlSchema.default('https://fcm.googleapis.com'),
  })
  .transform((variables) => ({
    serviceAccount: variables.FCM_SERVICE_ACCOUNT_FILE,
    apiUrl: variables.FCM_URL,
  }));

/** A provider is absent when none of its variables is set. Otherwise all of them must be valid. */
export function loadProviderConfig(environment) {
  const definedNames = Object.keys(environment).filter((name) => environment[name]);
  const parseIfConfigured = (namePattern, schema) =>
    definedNames.some((name) => namePattern.test(name)) ? parseEnvironment(schema, environment) : undefined;
  return {
    timeoutMs: parseEnvironment(commonSchema, environment).PROVIDER_REQUEST_TIMEOUT_MS,
    // Apple Pay is charged through PayPal, so it requires PayPal's variables.
    paypal: parseIfConfigured(/^(PAYPAL_(CLIENT|WEBHOOK|METHODS|API|SDK)|APPLE_PAY_)/, paypalSchema),
    applePay: parseIfConfigured(/^APPLE_PAY_/, applePaySchema),
    iwocaPay: parseIfConfigured(/^IWOCAPAY_/, iwocaPaySchema),
    smtp: parseIfConfigured(/^(SMTP_URL|MAIL_FROM)$/, smtpSchema),
    apns: parseIfConfigured(/^APNS_/, apnsSchema),
    fcm: parseIfConfigured(/^FCM_/, fcmSchema),
  };
}

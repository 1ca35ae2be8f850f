import { z } from 'zod';
import { CommandError } from './runCommand.js';

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const publicUrlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'set it to the origin that customers reach, such as https://shop.example.com',
  })
  .refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'set it to an origin, without a path');

const proxyCountSchema = z.coerce
  .number('set it to the number of proxies in front of the server, or to 0')
  .int()
  .min(0);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'set it to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_QUERY_TIMEOUT_MS: z.coerce.number().int().min(1).default(30_000),
  DATABASE_LOCK_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
  DATABASE_IDLE_TRANSACTION_TIMEOUT_MS: z.coerce.number().int().min(1).default(5000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: publicUrlSchema.optional(),
  TRUSTED_PROXY_COUNT: proxyCountSchema.default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1_000_000).default(1),
  WEB_APP_ORIGINS: listSchema.pipe(z.array(z.url())).default([]),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().default('uk.co.hobandhatch.app'),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
});

const productionSchema = environmentSchema.extend({
  PUBLIC_URL: publicUrlSchema,
  TRUSTED_PROXY_COUNT: proxyCountSchema,
});

/** Parses `environment` with the zod `schema`. An empty variable counts as unset. */
export function parseEnvironment(schema, environment) {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new CommandError(`Invalid configuration. ${problems.join('; ')}`);
}

function buildConfig(variables) {
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseQueryTimeoutMs: variables.DATABASE_QUERY_TIMEOUT_MS,
    databaseLockTimeoutMs: variables.DATABASE_LOCK_TIMEOUT_MS,
    databaseIdleTransactionTimeoutMs: variables.DATABASE_IDLE_TRANSACTION_TIMEOUT_MS,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL && new URL(variables.PUBLIC_URL).origin,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    webAppOrigins: variables.WEB_APP_ORIGINS,
    iosAppId: variables.IOS_APP_ID,
    androidPackage: variables.ANDROID_PACKAGE,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

/** For a command or a dev server, which need no public address. */
export function loadConfig(environment) {
  return buildConfig(parseEnvironment(environmentSchema, environment));
}

/** Also requires the variables that have no right default: links, cookies and rate limits depend on them. */
export function loadProductionConfig(environment) {
  return buildConfig(parseEnvironment(productionSchema, environment));
}

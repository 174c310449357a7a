import { fileURLToPath } from 'node:url';

import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const SECRET_KEY_BYTES = 32;

function getMailAddress(mailbox) {
  return addressparser(mailbox)[0]?.address ?? '';
}

/** Fastify takes a boolean or a comma-separated list of proxy addresses. */
const trustProxySchema = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }),
    z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  ],
  'must be true, false or a list of IP addresses and ranges',
);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(?:ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string()
    .refine((mailbox) => /.@./.test(getMailAddress(mailbox)), 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
    .regex(/^https?:\/\/[^/?#]+\/*$/i, 'must be an origin, without a path'),
  SECRET_KEY: z
    .string()
    .refine(
      (key) => z.regexes.base64.test(key) && Buffer.byteLength(key, 'base64') === SECRET_KEY_BYTES,
      `must be ${SECRET_KEY_BYTES} bytes in base64 (openssl rand -base64 ${SECRET_KEY_BYTES})`,
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: trustProxySchema.default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PROVIDERS_MODULE: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(?:\{s\}\.)?[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
      'must be an http(s) URL template with {z}, {x} and {y}',
    )
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  COMPANY_DETAILS: z.string().optional(),
  EXPO_PUBLIC_API_URL: z.url().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

export class SettingsError extends Error {
  name = 'SettingsError';
}

function parseEnvironment(schema, environment) {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    name in values ? `${name}: ${message}` : `${name}: is required`,
  );
  throw new SettingsError(['Invalid settings (see .env.example):', ...problems].join('\n  '));
}

/** For commands that need the database but none of the other settings. */
export function parseDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Throws a SettingsError that names every missing or invalid variable. Blank means unset. */
export function parseSettings(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  const publicUrl = new URL(values.PUBLIC_URL).origin;
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl,
    appUrl: `${publicUrl}/app`,
    isHttps: publicUrl.startsWith('https:'),
    secretKey: Buffer.from(values.SECRET_KEY, 'base64'),
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    providersModule: values.PROVIDERS_MODULE ?? null,
    mapTileUrl: values.MAP_TILE_URL ?? null,
    mapAttribution: values.MAP_ATTRIBUTION ?? null,
    supportEmail: values.SUPPORT_EMAIL ?? getMailAddress(values.MAIL_FROM),
    companyDetails: values.COMPANY_DETAILS ?? null,
    webApiUrl: values.EXPO_PUBLIC_API_URL ?? publicUrl,
    webBuildDirectory: fileURLToPath(new URL('../dist/web', import.meta.url)),
    sentryDsn: values.EXPO_PUBLIC_SENTRY_DSN ?? null,
  };
}

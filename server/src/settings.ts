import express from 'express';
import * as z from 'zod';

export function defineUrl(protocol: RegExp, example: string) {
  return z.url({protocol, error: `must be a URL such as ${example}`});
}

/** Express accepts a hop count, or a comma-separated list of addresses and subnets. */
function parseTrustProxy(value: string): number | string {
  // Trusting every hop would let a client choose its own address, so "true" means one.
  if (value === 'true') return 1;
  if (value === 'false') return 0;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function isTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

function isDatabaseUrl(url: string): boolean {
  // A URL that names a Unix socket has no host.
  return (
    /^postgres(ql)?:\/\//.test(url) &&
    URL.canParse(url.replace('@/', '@localhost/'))
  );
}

const SECRET_MESSAGE =
  'must have 32 or more characters, such as the output of `openssl rand -hex 32`';
const SENDER_MESSAGE =
  'must be an address such as "Stampwell <hello@example.com>"';
const DATABASE_MESSAGE =
  'must be a URL such as postgres://user:password@host/stampwell, with the password percent-encoded';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_MESSAGE)
    .refine(isDatabaseUrl, DATABASE_MESSAGE),
  PUBLIC_URL: defineUrl(/^https?$/, 'https://loyalty.example.com')
    .transform(url => new URL(url))
    .refine(url => url.pathname === '/', 'must not have a path'),
  SMTP_URL: defineUrl(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(SENDER_MESSAGE).includes('@'),
  SECRET: z.string(SECRET_MESSAGE).min(32),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform(parseTrustProxy)
    .refine(
      isTrustProxy,
      'must be the number of proxies, or a list of their addresses',
    )
    .default(0),
  SIGNUP_ALLOW: z.string().toLowerCase().default(''),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

/** A fault in the operator's configuration. Its message is printed without a stack trace. */
export class SettingsError extends Error {}

export type Environment = Record<string, string | undefined>;

/** Parses variables with `schema`, treating blank ones as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const setVariables = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}.`)
      .join('\n'),
  );
}

export function readSettings(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.origin,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    secret: variables.SECRET,
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    signupAllow: variables.SIGNUP_ALLOW.split(/[\s,;]+/).filter(Boolean),
    logLevel: variables.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;

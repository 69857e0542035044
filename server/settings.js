import path from 'node:path';
import * as field from '@dallal/rules/fields';
import {z} from 'zod';

const list = entry =>
  z
    .string()
    .transform(text =>
      text
        .split(',')
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(entry))
    .default([]);
const port = z.coerce.number().int().min(0).max(65535);

const ESCAPING = 'with any / ? # in the password written as %2F %3F %23';

/** Each setting's rule, and what to tell an operator who breaks it. */
const SETTINGS = {
  DATABASE_URL: [
    z
      .string()
      .regex(/^postgres(ql)?:\/\/[^/?#]*(\/[^@?#]*(\?[^#]*)?|\?[^@#]*)?$/),
    `an address such as postgres://user:password@host:5432/dallal, ${ESCAPING}`,
  ],
  SECRET: [
    z.string().min(32),
    '32 characters or more, such as the output of: openssl rand -hex 32',
  ],
  SMTP_URL: [
    z.url().regex(/^smtps?:\/\/[^/?#]+\/?(\?[^@#]*)?$/i),
    `an address such as smtp://user:password@host:587, ${ESCAPING}`,
  ],
  MAIL_FROM: [
    z.string().regex(/\w@\w/),
    'a sender such as "Dallal <codes@example.com>"',
  ],
  MEDIA_DIR: [z.string().default('media'), 'a folder'],
  HOST: [z.string().default('127.0.0.1'), 'an address to listen on'],
  PORT: [port.default(4600), 'a port number'],
  METRICS_PORT: [port.optional(), 'a port number'],
  PUBLIC_URL: [
    z.url({protocol: /^https?$/}).optional(),
    'an address such as https://dallal.example.com',
  ],
  SUPPORT_EMAIL: [field.optionalEmail, 'one e-mail address'],
  OPERATORS: [
    list(field.identifier),
    'e-mail addresses or international phone numbers, separated by commas',
  ],
  TRUSTED_PROXIES: [
    list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    'IP addresses or ranges, separated by commas',
  ],
  LOG_LEVEL: [
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    'debug, info, warn, error or silent',
  ],
};

/** Reads the settings from environment variables, or throws with one line for each that is wrong. */
export const readSettings = environment => {
  const values = {};
  const problems = [];
  for (const [name, [schema, expected]] of Object.entries(SETTINGS)) {
    const {success, data} = schema.safeParse(
      environment[name]?.trim() || undefined,
    );
    values[name] = data;
    if (!success) {
      problems.push(`${name} must be ${expected}`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    secret: values.SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDir: path.resolve(values.MEDIA_DIR),
    host: values.HOST,
    port: values.PORT,
    metricsPort: values.METRICS_PORT,
    publicUrl: values.PUBLIC_URL && new URL(values.PUBLIC_URL).origin,
    supportEmail:
      values.SUPPORT_EMAIL ?? values.MAIL_FROM.match(/[^\s<]*@[^\s>]*/)[0],
    operators: values.OPERATORS,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
};

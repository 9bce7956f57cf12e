import { isIP } from 'node:net';
import { Ajv } from 'ajv';
import { pickBy, uniq } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import Type, { type Static } from 'typebox';
import { DEFAULT_POOL_SIZE, isSecureDatabaseUrl } from './database/connection';
import { OperatorError } from './operatorErrors';

function isAddressRange(text: string): boolean {
  const [address = '', prefixLength] = text.split('/');
  return (
    isIP(address) !== 0 &&
    (prefixLength === undefined ||
      (ipaddr.isValidCIDR(text) && Number(prefixLength) > 0))
  );
}

const FORMATS: Record<string, (text: string) => boolean> = {
  url: text => URL.canParse(text),
  'database-url': isSecureDatabaseUrl,
  'address-ranges': text =>
    text.split(',').every(range => isAddressRange(range.trim())),
};

// A variable's `description` completes the error message "<NAME> must be ...".
function defineInteger(
  minimum: number,
  maximum: number,
  defaultValue?: number,
): Type.TInteger {
  return Type.Integer({
    minimum,
    maximum,
    default: defaultValue,
    description: `an integer from ${minimum} to ${maximum}`,
  });
}

function defineUrl(pattern: string, description: string): Type.TString {
  return Type.String({ format: 'url', pattern, description });
}

const HttpsUrl = defineUrl('^https://\\S+$', 'an https:// URL');

const DatabaseEnvironment = Type.Object({
  DATABASE_URL: Type.String({
    pattern: '^mysql://[^/]+/[^?]+',
    format: 'database-url',
    description:
      'mysql://user:password@host:port/database, followed by ?ssl={} (TLS) unless the host is loopback',
  }),
});

const Environment = Type.Object({
  ...DatabaseEnvironment.properties,
  DATABASE_POOL_SIZE: defineInteger(2, 500, DEFAULT_POOL_SIZE),
  PUBLIC_URL: defineUrl(
    '^https?://[^\\s?#]+$',
    'an http:// or https:// URL without a query',
  ),
  URL_SIGNING_SECRET: Type.String({
    minLength: 32,
    description: 'at least 32 characters long',
  }),
  PHOTO_DIRECTORY: Type.String(),
  SMTP_URL: defineUrl('^smtps?://.+', 'an smtp:// or smtps:// URL'),
  MAIL_FROM: Type.String({ pattern: '.@.', description: 'an email address' }),
  PROVIDERS_MODULE: Type.Optional(Type.String()),
  TRUSTED_PROXIES: Type.Optional(
    Type.String({
      format: 'address-ranges',
      description: 'comma-separated IP addresses or CIDR ranges other than /0',
    }),
  ),
  TERMS_URL: Type.Optional(HttpsUrl),
  PRIVACY_URL: Type.Optional(HttpsUrl),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: defineInteger(0, 65_535, 4000),
  METRICS_HOST: Type.String({ default: '127.0.0.1' }),
  METRICS_PORT: Type.Optional(defineInteger(0, 65_535)),
  PAYMENT_CONCURRENCY: defineInteger(1, 1000, 64),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error'], {
    default: 'info',
    description: 'debug, info, warn or error',
  }),
});
export type Config = Static<typeof Environment>;

/** The error names each invalid variable, but never its value, which can be a secret. An empty variable is unset. */
function parseEnvironment<Schema extends Type.TObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Static<Schema> {
  const validate = new Ajv({
    allErrors: true,
    coerceTypes: true,
    useDefaults: true,
    verbose: true,
    formats: FORMATS,
  }).compile<Static<Schema>>(schema);
  const values = pickBy({ ...environment }, Boolean);
  // The first pass coerces. Only the second rejects "Infinity", which skips the range checks while it is coerced.
  validate(values);
  if (validate(values)) return values;
  const problems = (validate.errors ?? []).map(error =>
    error.keyword === 'required'
      ? `${String(error.params.missingProperty)} is required`
      : `${error.instancePath.slice(1)} must be ${String(error.parentSchema?.description)}`,
  );
  throw new OperatorError(
    `invalid configuration: ${uniq(problems).join('; ')}`,
  );
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(Environment, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(DatabaseEnvironment, environment).DATABASE_URL;
}

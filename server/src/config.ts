import { Ajv } from 'ajv';
import Type, { type Static } from 'typebox';

const DatabaseEnvironment = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^mysql://.+/.+' }),
});

const Environment = Type.Object({
  ...DatabaseEnvironment.properties,
  PUBLIC_URL: Type.String({ pattern: '^https?://.+' }),
  URL_SIGNING_SECRET: Type.String({ minLength: 32 }),
  PHOTO_DIRECTORY: Type.String({ minLength: 1 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://.+' }),
  MAIL_FROM: Type.String({ pattern: '@' }),
  PROVIDERS_MODULE: Type.Optional(Type.String({ minLength: 1 })),
  TRUSTED_PROXIES: Type.Optional(Type.String({ minLength: 1 })),
  TERMS_URL: Type.Optional(Type.String({ pattern: '^https://.+' })),
  PRIVACY_URL: Type.Optional(Type.String({ pattern: '^https://.+' })),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 4000 }),
  PAYMENT_CONCURRENCY: Type.Integer({ minimum: 1, maximum: 1000, default: 64 }),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error'], { default: 'info' }),
});
export type Config = Static<typeof Environment>;

/** The error names each invalid variable, but never its value, which can be a secret. */
function parseEnvironment<Schema extends Type.TObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Static<Schema> {
  const validator = new Ajv({
    allErrors: true,
    coerceTypes: true,
    useDefaults: true,
  });
  const values = { ...environment };
  if (validator.validate<Static<Schema>>(schema, values)) return values;
  throw new Error(
    `invalid configuration: ${validator.errorsText(validator.errors, { dataVar: 'environment' })}`,
  );
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(Environment, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(DatabaseEnvironment, environment).DATABASE_URL;
}

import { isIP } from 'node:net';
import { DEFAULT_ANALYSIS_TIMEOUT_MS } from '@meal-logging/domain';
import {
  number,
  object,
  string,
  ValidationError,
  type AnySchema,
  type InferType,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function createIntegerSchema(min: number, max: number): NumberSchema {
  return number().typeError('${path} must be an integer').integer().min(min).max(max);
}

function createUrlSchema(...schemes: string[]): StringSchema {
  return string().test(
    'url',
    `\${path} must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    (value) => !value || (URL.canParse(value) && schemes.some((scheme) => value.startsWith(`${scheme}://`))),
  );
}

function isAddressRange(text: string): boolean {
  return isIP(text.trim().replace(/\/\d+$/, '')) !== 0;
}

/** Makes the variable required once the variable `triggerName` is set. */
function requireWith<Schema extends StringSchema | NumberSchema>(
  triggerName: string,
  schema: Schema,
): Schema {
  const message = `\${path} is required when ${triggerName} is set`;
  return (schema as AnySchema).when(triggerName, ([triggerValue], baseSchema) =>
    triggerValue ? baseSchema.required(message) : baseSchema,
  ) as Schema;
}

const configSchema = object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql').required(),
  DATABASE_POOL_SIZE: createIntegerSchema(3, 1000).default(10),
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  // The web app's routes start at the root, so a link with a prefix would not open.
  PUBLIC_URL: createUrlSchema('http', 'https').matches(
    /^(\w+:\/\/)?[^/?#@]+\/?$/,
    '${path} must have no credentials, path or query',
  ),
  TRUST_PROXY: string()
    .test(
      'trustProxy',
      '${path} must be true, false, a proxy count, or comma-separated IP addresses or CIDR ranges',
      (value = '') => /^(true|false|\d+)$/.test(value) || value.split(',').every(isAddressRange),
    )
    .default('false'),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
  APP_SECRET: string().required().min(32),
  SMTP_URL: createUrlSchema('smtp', 'smtps').required(),
  MAIL_FROM: string().required().matches(/@/, '${path} must contain an email address'),
  PHOTO_DIRECTORY: string().required(),
  ACCOUNT_PHOTO_LIMIT_MB: createIntegerSchema(1, 1_000_000_000).default(10_240),
  ACCOUNT_RECORD_LIMIT_MB: createIntegerSchema(1, 1_000_000_000).default(1024),
  MODEL_BASE_URL: createUrlSchema('http', 'https'),
  MODEL_NAME: requireWith('MODEL_BASE_URL', string()),
  MODEL_API_KEY: string(),
  MODEL_DIRECTORY: string(),
  HF_ENDPOINT: createUrlSchema('http', 'https'),
  ANALYSIS_TIMEOUT_MS: createIntegerSchema(1, 600_000).default(DEFAULT_ANALYSIS_TIMEOUT_MS),
  FREE_DAILY_LIMIT: createIntegerSchema(0, 1_000_000_000).default(3),
  EXPO_PUBLIC_OPEN_FOOD_FACTS_URL: createUrlSchema('http', 'https').default(
    'https://world.openfoodfacts.org',
  ),
  APPLE_BUNDLE_ID: string(),
  APPLE_APP_ID: requireWith('APPLE_BUNDLE_ID', createIntegerSchema(1, Number.MAX_SAFE_INTEGER)),
  APPLE_ROOT_CERTIFICATE_FILES: requireWith('APPLE_BUNDLE_ID', string()),
  GOOGLE_PACKAGE_NAME: string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: requireWith('GOOGLE_PACKAGE_NAME', string()),
  GOOGLE_NOTIFICATION_TOKEN: requireWith('GOOGLE_PACKAGE_NAME', string().min(32)),
  TERMS_URL: createUrlSchema('http', 'https'),
  PRIVACY_URL: createUrlSchema('http', 'https'),
});

/** The validated environment variables, under their own names. */
export type Config = InferType<typeof configSchema>;

/**
 * Throws one StartupError that lists every invalid variable. An empty variable counts as unset.
 * A command that needs only some of the variables passes their `names`.
 */
export function parseConfig<Name extends keyof Config = keyof Config>(
  environment: Environment,
  names = Object.keys(configSchema.fields) as Name[],
): Pick<Config, Name> {
  const values = Object.fromEntries(names.map((name) => [name, environment[name] || undefined]));
  try {
    return configSchema.pick(names).validateSync(values, { abortEarly: false }) as Pick<Config, Name>;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new StartupError(
      ['Invalid configuration (see docs/configuration.md):', ...error.errors].join('\n  '),
    );
  }
}

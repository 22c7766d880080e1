import envSchema from 'env-schema';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug', 'trace'];
const PROXY = '\\s*(loopback|linklocal|uniquelocal|[\\da-fA-F]*[.:][\\da-fA-F.:/]+)\\s*';

const optional = (pattern, description = 'as docs/hosting.md describes') => ({
  type: 'string',
  default: '',
  pattern: `^$|${pattern}`,
  description,
});
const webAddress = optional('^https?://[^\\s/]+', 'a web address, like https://example.com');

const schema = {
  type: 'object',
  properties: {
    DATABASE_URL: optional('^postgres(ql)?://', 'like postgres://user:password@host/database'),
    PUBLIC_URL: optional('^https?://[^\\s/?#@]+/?$', 'like https://example.com, with no path'),
    TRUST_PROXY: optional(`^${PROXY}(,${PROXY})*$`, 'loopback, or the proxies’ IP addresses'),
    CORS_ORIGIN: webAddress,
    SMTP_URL: optional('^smtps?://', 'like smtps://user:password@host'),
    MAIL_FROM: optional('@', 'an email address'),
    GEOCODER_URL: webAddress,
    GOOGLE_MAPS_WEB_KEY: optional('.'),
    PUSH_GATEWAY_URL: webAddress,
    PUSH_IOS_TOPIC: { type: 'string', default: 'com.example.limodispatch' },
    SMS_GATEWAY_URL: webAddress,
    SENTRY_WEB_DSN: optional(
      '^https?://\\w+@[\\w.-]+(:\\d+)?/\\S+$',
      'a DSN like https://key@sentry.example.com/1',
    ),
    LOG_LEVEL: {
      enum: LOG_LEVELS,
      default: 'warn',
      description: `one of ${LOG_LEVELS.join(', ')}`,
    },
  },
};

// Never with the value, which may hold a password.
const badSetting = (name) => `${name} must be ${schema.properties[name].description}.`;

function readSchema(data) {
  try {
    return envSchema({ schema, data, env: false });
  } catch (error) {
    const names = new Set(error.errors.map(({ instancePath }) => instancePath.slice(1)));
    throw new Error([...names].map(badSetting).join('\n'));
  }
}

/** The settings in the environment, each an empty string where it isn't set. */
export function readSettings(environment = process.env) {
  const given = Object.entries(environment).map(([name, value]) => [name, `${value ?? ''}`.trim()]);
  const { LOG_LEVEL, ...others } = Object.fromEntries(given.filter(([, value]) => value));
  const settings = readSchema({ ...others, LOG_LEVEL: LOG_LEVEL?.toLowerCase() });

  for (const [name, value] of Object.entries(settings)) {
    if (/^(http|smtp)s?:/.test(value) && !URL.canParse(value)) throw new Error(badSetting(name));
  }
  for (const name of ['PUBLIC_URL', 'CORS_ORIGIN'])
    settings[name] &&= new URL(settings[name]).origin;
  return settings;
}

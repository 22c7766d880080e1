import envSchema from 'env-schema';

const optional = (pattern) => ({ type: 'string', default: '', pattern: `^$|${pattern}` });
const webAddress = optional('^https?://[^\\s/]+');

const schema = {
  type: 'object',
  properties: {
    DATABASE_URL: optional('^postgres(ql)?://'),
    PUBLIC_URL: webAddress,
    TRUST_PROXY: optional('.'),
    CORS_ORIGIN: webAddress,
    SMTP_URL: optional('^smtps?://'),
    MAIL_FROM: optional('@'),
    GEOCODER_URL: webAddress,
    GOOGLE_MAPS_WEB_KEY: optional('.'),
    PUSH_GATEWAY_URL: webAddress,
    PUSH_IOS_TOPIC: { type: 'string', default: 'com.example.limodispatch' },
    SMS_GATEWAY_URL: webAddress,
    LOG_LEVEL: { type: 'string', enum: ['silent', 'error', 'warn', 'info'], default: 'warn' },
  },
};

/** The settings in the environment, each an empty string where it isn't set. */
export const readSettings = (environment = process.env) =>
  envSchema({ schema, data: environment, env: false });

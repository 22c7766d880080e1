import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/time.js';
import { troubleOf } from '../troubles.js';

const framesOf = ({ stack, message }) =>
  stack
    ?.replace(message, '')
    .match(/^ +at .*/gm)
    ?.join('\n');

// URLs, error messages and their details can all hold personal data; these never do.
const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err(error) {
    const reason = troubleOf(error);
    return {
      type: error.name,
      code: error.code,
      ...(reason ? { reason } : { stack: framesOf(error) }),
    };
  },
};

export function loggerOptions(level, stream) {
  const recentTroubles = new LRUCache({ max: 100, ttl: MINUTE });

  function logMethod([details, message, ...values], write) {
    const error = details instanceof Error ? details : details?.err;
    if (!error) return write.call(this, details, message, ...values);

    // A full disk or a lost database fails every call, and once a minute is enough to say so.
    const trouble = troubleOf(error);
    if (trouble) {
      if (recentTroubles.has(message + trouble)) return;
      recentTroubles.set(message + trouble, true);
    }
    // Given no message, the logger would use the error's own.
    write.call(this, details, message ?? 'Unexpected error', ...values);
  }

  return { level, stream, serializers, redact: ['path'], hooks: { logMethod } };
}

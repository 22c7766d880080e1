import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/time.js';
import { plainCauseOf } from '../systemErrors.js';

const framesOf = ({ stack, message }) =>
  stack
    ?.replace(message, '')
    .match(/^ +at .*/gm)
    ?.join('\n');

// URLs, error messages and their details can all hold personal data; these never do.
const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err(error) {
    const reason = plainCauseOf(error);
    return {
      type: error.name,
      code: error.code,
      ...(reason ? { reason } : { stack: framesOf(error) }),
    };
  },
};

export function loggerOptions(level, stream) {
  const recentCauses = new LRUCache({ max: 100, ttl: MINUTE });

  function logMethod([details, message, ...values], write) {
    const error = details instanceof Error ? details : details?.err;
    if (!error) return write.call(this, details, message, ...values);

    // A full disk or a lost database fails every call, and once a minute is enough to say so.
    const cause = plainCauseOf(error);
    if (cause) {
      if (recentCauses.has(message + cause)) return;
      recentCauses.set(message + cause, true);
    }
    // Given no message, the logger would use the error's own.
    write.call(this, details, message ?? 'Unexpected error', ...values);
  }

  return { level, stream, serializers, redact: ['path'], hooks: { logMethod } };
}

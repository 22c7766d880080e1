import { RateLimiterMemory } from 'rate-limiter-flexible';
import { refuse } from '../../rules/refusal.js';
import { Refused } from './refusals.js';

const tooMany = ({ msBeforeNext }) =>
  new Refused(
    refuse('rate_limited', undefined, { retryAfter: Math.max(1, Math.ceil(msBeforeNext / 1000)) }),
  );

/** At most `count` of something in `minutes`, for each key, on this server. */
export function createRateLimit({ count, minutes }) {
  const limiter = new RateLimiterMemory({ points: count, duration: minutes * 60 });
  return {
    /** Counts one, and refuses the request if that is one too many. */
    spend: (key) =>
      limiter.consume(key).catch((usage) => {
        throw tooMany(usage);
      }),
    /** Refuses the request if nothing is left, without counting it. */
    async require(key) {
      const usage = await limiter.get(key);
      if (usage?.consumedPoints >= count) throw tooMany(usage);
    },
    clear: (key) => limiter.delete(key),
  };
}

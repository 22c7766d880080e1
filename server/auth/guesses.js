import pLimit from 'p-limit';
import { createRateLimit } from '../http/rateLimit.js';
import { passwordMatches } from './passwords.js';

// Node has four threads to hash on.
const CHECKS_AT_ONCE = 4;

/**
 * Checks passwords while limiting wrong guesses. Only wrong ones count, and they count for each
 * email, so one person's typing doesn't lock out an office that shares an address.
 */
export function createPasswordChecker() {
  const fromOneAddress = createRateLimit({ count: 10, minutes: 15 });
  const fromAnywhere = createRateLimit({ count: 100, minutes: 15 });
  const acrossEmails = createRateLimit({ count: 1000, minutes: 15 });
  // Guesses sent side by side take turns, so those past a limit are refused without a hash.
  const inTurn = pLimit(CHECKS_AT_ONCE);

  return function isRightPassword({ email, passwordHash }, password, { address, isOwnDevice }) {
    // A new password starts a new count, which is how the operator lets a locked-out member in.
    // The member's own devices are counted apart, so a stranger's guesses can't lock them out.
    const login = `${email} ${passwordHash} ${isOwnDevice}`;
    const limits = [
      [fromOneAddress, `${login} ${address}`],
      [fromAnywhere, login],
      ...(isOwnDevice ? [] : [[acrossEmails, address]]),
    ];
    const requireAll = () => Promise.all(limits.map(([limit, key]) => limit.require(key)));

    return inTurn(async () => {
      await requireAll();
      const matches = await passwordMatches(passwordHash, password);
      // The checks that ran beside this one may have used up the rest.
      await requireAll();
      if (matches) await fromOneAddress.clear(`${login} ${address}`);
      else await Promise.all(limits.map(([limit, key]) => limit.spend(key)));
      return matches;
    });
  };
}

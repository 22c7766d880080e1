import { createRateLimit } from '../http/rateLimit.js';
import { passwordMatches } from './passwords.js';

/**
 * Checks passwords while limiting wrong guesses. Only wrong ones count, and they count for each
 * email, so one person's typing doesn't lock out an office that shares an address.
 */
export function createPasswordChecker() {
  const fromOneAddress = createRateLimit({ count: 10, minutes: 15 });
  const fromAnywhere = createRateLimit({ count: 100, minutes: 15 });
  const acrossEmails = createRateLimit({ count: 1000, minutes: 15 });

  return async function isRightPassword({ email, passwordHash }, password, address) {
    // A new password starts a new count, which is how the operator lets a locked-out member in.
    const login = `${email} ${passwordHash}`;
    const limits = [
      [fromOneAddress, `${login} ${address}`],
      [fromAnywhere, login],
      [acrossEmails, address],
    ];
    const requireAll = () => Promise.all(limits.map(([limit, key]) => limit.require(key)));

    await requireAll();
    const matches = await passwordMatches(passwordHash, password);
    // Guesses sent side by side all pass the first check.
    await requireAll();
    if (matches) await fromOneAddress.clear(`${login} ${address}`);
    else await Promise.all(limits.map(([limit, key]) => limit.spend(key)));
    return matches;
  };
}

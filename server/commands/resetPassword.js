import { forgotInput } from '../../rules/input/account.js';
import { createLink, HANDED_LINK_MS } from '../auth/links.js';
import { parse } from '../http/refusals.js';
import { findLogin } from '../rows/members.js';
import { placeFor, withDatabase } from './database.js';
import { DEFAULT_ADDRESS } from './serve.js';

export async function resetPassword(options, settings) {
  const { email } = parse(forgotInput, options);
  const { path } = await withDatabase(options, settings, async (db) => {
    const login = await findLogin(db, email);
    if (!login?.active) {
      throw new Error(
        `No active member signs in as ${email} in ${placeFor(options, settings).name}.`,
      );
    }
    return createLink(db, login.id, Date.now(), HANDED_LINK_MS);
  });
  const { host, port } = DEFAULT_ADDRESS;
  console.log(new URL(path, options.url || settings.PUBLIC_URL || `http://${host}:${port}`).href);
}

import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app.js';
import { createLink, HANDED_LINK_MS } from '../auth/links.js';
import { hasCompany } from '../company/companies.js';
import { openFor } from './database.js';

export const DEFAULT_ADDRESS = { host: '127.0.0.1', port: 4000 };

export async function serve(options, settings) {
  const database = await openFor(options, settings);
  const app = await buildApp({ database, settings });
  const setupLink =
    !(await hasCompany(database.db)) &&
    (await createLink(database.db, null, Date.now() + HANDED_LINK_MS));

  closeWithGrace({ logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an error');
    await app.close();
    await database.close();
  });
  const address = await app.listen({ host: options.host, port: options.port });

  const greeting = [`Limo Dispatch is running at ${address}/app/`];
  if (setupLink) {
    const link = new URL(setupLink.path, settings.PUBLIC_URL || address);
    greeting.push('', 'Create your company with this one-time link:', link);
  }
  console.log(greeting.join('\n'));
}

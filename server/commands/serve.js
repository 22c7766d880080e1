import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createLink, HANDED_LINK_MS } from '../auth/links.js';
import { hasCompany } from '../rows/companies.js';
import { failedTo } from '../systemErrors.js';
import { openFor } from './database.js';

export const DEFAULT_ADDRESS = { host: '127.0.0.1', port: 4000 };

// After an outage, a whole fleet connects in the same second.
const MOST_WAITING_CONNECTIONS = 8192;

const EVERY_ADDRESS = ['0.0.0.0', '::'];
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

function closeBeforeExit(app, database) {
  const { close } = closeWithGrace({ logger: app.log, skip: STOP_SIGNALS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an error');
    await app.close();
    await database.close();
  });
  // Under npm one Ctrl-C can arrive twice, and the second must not cut the draining short.
  let closing;
  for (const signal of STOP_SIGNALS) process.on(signal, () => (closing ??= close()));
}

const networkAddresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

export async function serve(options, settings) {
  const { host, port } = options;
  const mailsOwnAddress = settings.SMTP_URL && !settings.PUBLIC_URL;
  if (mailsOwnAddress && EVERY_ADDRESS.includes(host)) {
    throw new Error('Links in emails need an address. Set PUBLIC_URL to the one that people open.');
  }

  const database = await openFor(options, settings);
  const resetCommand = `node "${process.argv[1]}" reset-password --data "${resolve(options.data)}"`;
  // Loaded here, so that the other commands start without the whole server.
  const { buildApp } = await import('../app.js');
  const app = await buildApp({ database, settings: { ...settings, resetCommand } });
  const setupLink =
    !(await hasCompany(database.db)) &&
    (await createLink(database.db, null, Date.now(), HANDED_LINK_MS));

  closeBeforeExit(app, database);
  const address = await app
    .listen({ host, port, backlog: MOST_WAITING_CONNECTIONS })
    .catch(failedTo(`listen on ${host}:${port}`));

  const greeting = [`Limo Dispatch is running at ${address}/app/`];
  if (EVERY_ADDRESS.includes(host)) {
    for (const hostname of networkAddresses()) {
      greeting.push(
        `Phones on this network open http://${hostname}:${app.server.address().port}/app/`,
      );
    }
  }
  if (mailsOwnAddress) {
    greeting.push(
      'Links in emails lead there too. If people open another address, set PUBLIC_URL.',
    );
  }
  if (setupLink) {
    const link = new URL(setupLink.path, settings.PUBLIC_URL || address);
    greeting.push('', 'Create your company with this one-time link:', link);
  } else if (!settings.SMTP_URL) {
    const url = settings.PUBLIC_URL || address;
    greeting.push(`For a lost password: ${resetCommand} --url ${url} --email EMAIL`);
  }
  console.log(greeting.join('\n'));
}

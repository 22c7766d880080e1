import { PUBLIC } from '../../rules/access.js';
import { reachOf } from '../../rules/reach.js';
import { needs } from './guard.js';

const isFromThisComputer = ({ ip, hostname, headers }) =>
  ['127.0.0.1', '::1'].includes(ip) &&
  reachOf({ hostname }) === 'never' &&
  !headers['x-forwarded-for'];

export default async function statusRoutes(app, { settings, mail }) {
  // What this server has been set up for, so that screens can say so instead of pretending.
  app.get('/features', needs(PUBLIC), async (request) => ({
    publicUrl: settings.PUBLIC_URL || null,
    mail: mail !== null,
    mapsKey: settings.GOOGLE_MAPS_WEB_KEY || null,
    push: Boolean(settings.PUSH_GATEWAY_URL),
    texts: Boolean(settings.SMS_GATEWAY_URL),
    sentryDsn: settings.SENTRY_WEB_DSN || null,
    // It names the server's folders, which are no stranger's business.
    resetCommand: isFromThisComputer(request) ? settings.resetCommand : undefined,
  }));
}

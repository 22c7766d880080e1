import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { PUBLIC } from '../../rules/access.js';
import { needs } from './guard.js';

const ROOT = fileURLToPath(new URL('../../web', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

const directivesFor = ({ SENTRY_WEB_DSN }) => ({
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // React Native for Web and the icon font write their style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'https://maps.googleapis.com/maps/api/staticmap'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'", ...(SENTRY_WEB_DSN ? [new URL(SENTRY_WEB_DSN).origin] : [])],
  manifestSrc: ["'self'"],
  workerSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
});

/** The web build of the app, under /app/. */
export default async function webApp(app, { settings }) {
  // HSTS is left to the HTTPS proxy, which knows what else the domain serves.
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: directivesFor(settings) },
    hsts: false,
    // A map key that is restricted to this site needs the origin. Paths can hold tokens.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(staticFiles, {
    root: ROOT,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const path of ['/', '/app'])
    app.get(path, needs(PUBLIC), (_, reply) => reply.redirect('/app/'));

  app.get('/app/*', needs(PUBLIC), (request, reply) => {
    const path = request.params['*'];
    reply.header(
      'cache-control',
      HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}

import { parse as parseQuery } from 'node:querystring';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { refuse } from '../rules/refusal.js';
import { createCallers } from './auth/callers.js';
import { createPasswordChecker } from './auth/guesses.js';
import passwordRoutes from './auth/passwordRoutes.js';
import authRoutes from './auth/routes.js';
import companyRoutes from './company/routes.js';
import customerRoutes from './customers/routes.js';
import { createGuard } from './http/guard.js';
import { handleError, sendRefusal } from './http/refusals.js';
import statusRoutes from './http/statusRoutes.js';
import webApp from './http/webApp.js';
import liveRoutes from './live/routes.js';
import { createLog } from './log/writer.js';
import { createMail } from './mail.js';
import placeRoutes from './places/routes.js';
import messageRoutes from './messages/routes.js';
import { createOutbox } from './notices/outbox.js';
import pushRoutes from './notices/routes.js';
import rideReadRoutes from './reservations/readRoutes.js';
import rideWriteRoutes from './reservations/writeRoutes.js';
import { createContacts } from './team/contacts.js';
import teamRoutes from './team/routes.js';

const SUBJECTS = [
  statusRoutes,
  authRoutes,
  passwordRoutes,
  companyRoutes,
  teamRoutes,
  rideReadRoutes,
  rideWriteRoutes,
  liveRoutes,
  pushRoutes,
  messageRoutes,
  customerRoutes,
  placeRoutes,
  webApp,
];

const MOST_BODY_BYTES = 256 * 1024;

const API_HEADERS = {
  // How a device tells this server's answers from those of a hotel's Wi-Fi or a proxy.
  'x-limo-dispatch': '1',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

// Addresses, error messages and their details can all hold personal data; these never do.
const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err: ({ name, code, stack }) => ({
    type: name,
    code,
    stack: stack?.match(/^ +at .*/gm)?.join('\n'),
  }),
};

/** A parameter left blank, as in `?date=&status=`, is one that wasn't given. */
const querystringParser = (text) =>
  Object.fromEntries(Object.entries(parseQuery(text)).filter(([, value]) => value !== ''));

/**
 * The whole server on an open database. `now` is its clock, `logStream` takes its log, and
 * `prepare(app)` runs before any route is added.
 */
export async function buildApp({ database, settings, now = Date.now, logStream, prepare }) {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers, stream: logStream },
    trustProxy: settings.TRUST_PROXY || false,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: 60_000,
    routerOptions: { querystringParser },
    frameworkErrors: handleError,
  });

  const { db } = database;
  const services = {
    db,
    settings,
    now,
    log: createLog({ database, now }),
    callers: await createCallers({ db, now }),
    contacts: createContacts({ db, now, logger: app.log }),
    isRightPassword: createPasswordChecker(),
    mail: createMail(settings),
  };
  services.outbox = createOutbox({ ...services, logger: app.log });
  app.addHook('onReady', () => services.outbox.start());
  app.addHook('onClose', () => services.outbox.stop());
  app.addHook('onClose', () => services.contacts.close());

  if (settings.CORS_ORIGIN) {
    await app.register(cors, {
      origin: settings.CORS_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-limo-dispatch', 'retry-after'],
    });
  }
  app.decorateRequest('caller', null);
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  app.addHook('onRequest', createGuard(services));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    sendRefusal(request, reply, refuse('not_found').refusal),
  );

  prepare?.(app);
  for (const subject of SUBJECTS) app.register(subject, services);
  return app;
}

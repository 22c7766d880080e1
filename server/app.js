import cors from '@fastify/cors';
import Fastify from 'fastify';
import { refuse } from '../rules/refusal.js';
import { createCallers } from './auth/callers.js';
import { createPasswordChecker } from './auth/guesses.js';
import passwordRoutes from './auth/passwordRoutes.js';
import authRoutes from './auth/routes.js';
import bookingRoutes from './booking/publicRoutes.js';
import rateRoutes from './booking/rateRoutes.js';
import carRoutes from './cars/routes.js';
import companyRoutes from './company/routes.js';
import customerRoutes from './customers/routes.js';
import exportRoutes from './export/routes.js';
import { drainOnClose } from './http/drain.js';
import { createGuard } from './http/guard.js';
import { loggerOptions } from './http/logging.js';
import { handleError, sendRefusal } from './http/refusals.js';
import { readRequests, REQUEST_OPTIONS } from './http/requests.js';
import { tellTime, TIME_HEADER } from './http/serverTime.js';
import statusRoutes from './http/statusRoutes.js';
import webApp from './http/webApp.js';
import importRoutes from './import/routes.js';
import invoicePageRoutes from './invoices/pageRoutes.js';
import invoiceRoutes from './invoices/routes.js';
import liveRoutes from './live/routes.js';
import healthRoutes from './log/healthRoutes.js';
import { createLog } from './log/writer.js';
import { createMail } from './mail.js';
import placeRoutes from './places/routes.js';
import resetEmailRoutes from './messages/resetEmails.js';
import messageRoutes from './messages/routes.js';
import { createOutbox } from './outbox/outbox.js';
import assignmentRoutes from './planning/assignmentRoutes.js';
import suggestionRoutes from './planning/suggestionRoutes.js';
import timeOffRoutes from './planning/timeOffRoutes.js';
import profileRoutes from './profiles/routes.js';
import pushRoutes from './push/routes.js';
import pendingRideRoutes from './reservations/pendingRoutes.js';
import rideReadRoutes from './reservations/readRoutes.js';
import rideWriteRoutes from './reservations/writeRoutes.js';
import { createLastContact } from './team/lastContact.js';
import teamRoutes from './team/routes.js';

const SUBJECTS = [
  statusRoutes,
  healthRoutes,
  authRoutes,
  passwordRoutes,
  companyRoutes,
  teamRoutes,
  rideReadRoutes,
  rideWriteRoutes,
  pendingRideRoutes,
  carRoutes,
  timeOffRoutes,
  assignmentRoutes,
  suggestionRoutes,
  liveRoutes,
  pushRoutes,
  messageRoutes,
  resetEmailRoutes,
  customerRoutes,
  rateRoutes,
  bookingRoutes,
  invoiceRoutes,
  invoicePageRoutes,
  profileRoutes,
  placeRoutes,
  importRoutes,
  exportRoutes,
  webApp,
];

/**
 * The whole server on an open database. `now` is its clock, `logStream` takes its log, and
 * `prepare(app)` runs before any route is added.
 */
export async function buildApp({ database, settings, now = Date.now, logStream, prepare }) {
  const app = Fastify({
    ...REQUEST_OPTIONS,
    logger: loggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY || false,
    return503OnClosing: false,
  });

  const { db } = database;
  const services = {
    db,
    settings,
    now,
    log: createLog({ database, now }),
    callers: await createCallers({ db, now }),
    lastContact: createLastContact({ db, now, logger: app.log }),
    isRightPassword: createPasswordChecker(),
    mail: createMail(settings),
    // Never from a request's Host header, which whoever sends the request can choose.
    linkTo: (path) => new URL(path, settings.PUBLIC_URL || app.listeningOrigin).href,
  };
  services.outbox = createOutbox({ ...services, logger: app.log });
  app.addHook('onReady', () => services.outbox.start());
  app.addHook('onClose', () => services.outbox.stop());
  app.addHook('onClose', () => services.lastContact.close());

  if (settings.CORS_ORIGIN) {
    await app.register(cors, {
      origin: settings.CORS_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-limo-dispatch', 'retry-after', TIME_HEADER],
    });
  }
  app.decorateRequest('caller', null);
  readRequests(app);
  tellTime(app, now);
  drainOnClose(app);
  app.addHook('onRequest', createGuard(services));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    sendRefusal(request, reply, refuse('not_found').refusal),
  );

  prepare?.(app);
  for (const subject of SUBJECTS) app.register(subject, services);
  return app;
}

import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import { PUBLIC } from '../../rules/access.js';
import { ratesOf } from '../booking/rates.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { accepted } from '../http/refusals.js';
import { findInvoiceByToken, pagePathOf } from './invoices.js';
import { invoicePage, STYLE } from './page.js';

const directives = {
  defaultSrc: ["'none'"],
  styleSrc: [`'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** The page that a customer gets. Its address is its only key, and is sent on as no referrer. */
export default async function invoicePageRoutes(app, { db }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    hsts: false,
  });

  app.get(pagePathOf(':token'), needs(PUBLIC), async (request, reply) => {
    const invoice = accepted(await findInvoiceByToken(db, request.params.token));
    const { paymentLink } = await ratesOf(db, invoice.companyId);
    reply.type('text/html; charset=utf-8');
    return invoicePage(invoice, paymentLink, localeOf(request));
  });
}

import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import { PUBLIC } from '../../rules/access.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { accepted } from '../http/refusals.js';
import { ratesOf } from '../rows/rates.js';
import { findInvoiceByToken, pagePathOf } from './invoices.js';
import { invoicePage, missingInvoicePage, STYLE } from './page.js';

const HTML = 'text/html; charset=utf-8';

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
    const invoice = await findInvoiceByToken(db, request.params.token);
    if (invoice.refusal && request.headers.accept?.includes('text/html')) {
      return reply
        .code(404)
        .type(HTML)
        .send(missingInvoicePage(localeOf(request)));
    }
    const { paymentLink } = await ratesOf(db, accepted(invoice).companyId);
    reply.type(HTML);
    return invoicePage(invoice, paymentLink, localeOf(request));
  });
}

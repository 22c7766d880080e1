import { randomUUID } from 'node:crypto';
import {
  noteEmailed,
  recordPayment,
  reversePayment,
  voidInvoice,
} from '../../rules/billing/invoice.js';
import {
  invoiceEmailInput,
  invoiceInput,
  invoiceListInput,
  paymentInput,
} from '../../rules/input/billing.js';
import { pageInput, searchPageInput } from '../../rules/input/page.js';
import { refuse } from '../../rules/refusal.js';
import { dayOf } from '../../rules/time.js';
import { requestedCustomer } from '../customers/routes.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { REQUEST_WAITS_MS } from '../mail.js';
import { isOutOfTime, within } from '../timeLimit.js';
import { changeInvoice, issueInvoice } from './actions.js';
import { invoiceEmail } from './email.js';
import { findInvoice, listInvoices } from './invoices.js';
import { unbilledCustomers, unbilledRides } from './unbilled.js';

const withId = (input) => ({ ...input, id: input.id ?? randomUUID() });

const mailFault = (fault) => new Refused(refuse('server_error', `invoices.faults.${fault}`));

export default async function invoiceRoutes(app, { db, log, mail, settings, linkTo, now }) {
  const forOffice = needs('manageBilling');

  const requestedInvoice = async ({ caller, params }) =>
    accepted(await findInvoice(db, caller.company.id, params.id));

  async function change({ caller: { company, member }, params }, rule, input) {
    const work = (transaction) => changeInvoice(transaction, member, params.id, rule, input);
    return accepted(await log.write(company.id, work));
  }

  async function emailAndNote(request, invoice, to) {
    try {
      await mail.send({ to, ...invoiceEmail(invoice, linkTo(invoice.path), localeOf(request)) });
    } catch (err) {
      request.log.warn({ err }, 'Could not email an invoice');
      throw mailFault(isOutOfTime(err) ? 'maybeSent' : 'notSent');
    }
    return change(request, noteEmailed, to);
  }

  app.get('/unbilled', forOffice, ({ caller, query }) =>
    unbilledCustomers(db, caller.company, parse(searchPageInput, query)),
  );

  app.get('/customers/:id/unbilled', forOffice, async (request) => {
    const { id } = await requestedCustomer(db, request);
    return unbilledRides(db, request.caller.company.id, id, parse(pageInput, request.query));
  });

  app.get('/invoices', forOffice, ({ caller: { company }, query }) =>
    listInvoices(db, company, parse(invoiceListInput, query), dayOf(now(), company.timezone)),
  );

  app.post('/invoices', forOffice, async ({ caller, body }, reply) => {
    const input = withId(parse(invoiceInput, body));
    const { invoice, repeated } = accepted(
      await log.write(caller.company.id, (transaction) => issueInvoice(transaction, input)),
    );
    return reply.code(repeated ? 200 : 201).send(invoice);
  });

  app.get('/invoices/:id', forOffice, requestedInvoice);

  app.post('/invoices/:id/void', forOffice, (request) => change(request, voidInvoice));

  app.post('/invoices/:id/payments', forOffice, (request) =>
    change(request, recordPayment, withId(parse(paymentInput, request.body))),
  );

  app.post('/invoices/:id/payments/:paymentId/reverse', forOffice, (request) =>
    change(request, reversePayment, request.params.paymentId.toLowerCase()),
  );

  app.post('/invoices/:id/email', forOffice, async (request) => {
    const invoice = await requestedInvoice(request);
    const { to } = parse(invoiceEmailInput, request.body);
    // Without a public address, the link would be one that no customer can open.
    if (!mail || !settings.PUBLIC_URL)
      throw new Refused(refuse('invalid', 'invoices.faults.noMail'));
    if (invoice.voidedAt) throw new Refused(refuse('invalid', 'invoices.faults.isVoid'));
    return within(REQUEST_WAITS_MS, emailAndNote(request, invoice, to)).catch((error) => {
      throw isOutOfTime(error) ? mailFault('maybeSent') : error;
    });
  });
}

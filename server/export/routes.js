import { Readable } from 'node:stream';
import { periodInput } from '../../rules/input/period.js';
import { MINUTE } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { parse } from '../http/refusals.js';
import { createCells, csvOf } from './csv.js';
import { customersTable } from './customers.js';
import { hoursTable } from './hours.js';
import { invoicesTable } from './invoices.js';
import { ridesTable } from './rides.js';

const TABLES = {
  rides: ridesTable,
  hours: hoursTable,
  invoices: invoicesTable,
  customers: customersTable,
};

export default async function exportRoutes(app, { db }) {
  for (const [name, tableFor] of Object.entries(TABLES)) {
    app.get(`/export/${name}.csv`, needs('manageBilling'), (request, reply) => {
      const { caller, query } = request;
      const { t } = localeOf(request);
      const period = parse(periodInput, query);
      const table = tableFor({ db, caller, period, cells: createCells(caller.company, t) });
      // Node closes the connection of a reader who has stopped for this long.
      reply.raw.setTimeout(MINUTE);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`)
        .send(Readable.from(csvOf(table, caller.company, t), { objectMode: false }));
    });
  }
}

import { selectCustomers } from '../customers/customers.js';
import { everyRow } from './everyRow.js';

export const customersTable = ({ db, caller, cells: { t } }) => ({
  columns: ['name', 'phone', 'email', 'notes', 'optedOut'],
  pages: everyRow(selectCustomers(db, caller.company.id), 'id', (customer) => ({
    ...customer,
    optedOut: customer.optedOut ? t('files.export.yes') : '',
  })),
});

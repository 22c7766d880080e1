import { forOffice, forOperators } from '../outcomes.js';

// With no file: reading one takes a thread, and import.test.js sends plenty.
const importRoute = {
  outcomes: forOperators('invalid'),
  sample: () => ({ query: { preview: true, dayFirst: false, columns: '-,firstName' } }),
};

const exportRoute = {
  outcomes: forOffice(200),
  sample: () => ({ query: { from: '2020-01-01', to: '2090-01-01' } }),
};

export default {
  'POST /import/rides': importRoute,
  'POST /import/customers': importRoute,
  'POST /import/drivers': importRoute,
  'GET /export/rides.csv': exportRoute,
  'GET /export/hours.csv': exportRoute,
  'GET /export/invoices.csv': exportRoute,
  'GET /export/customers.csv': exportRoute,
};

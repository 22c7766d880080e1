import { PUBLIC } from '../../../rules/access';
import ChoosePassword from '../auth/ChoosePassword';
import officePart from '../officePart';

const screen = (name, path, needs, tab) => ({
  name,
  component: officePart(name),
  path,
  needs,
  ...tab,
});

export const TABS = [
  screen('Customers', 'customers', 'manageCustomers', {
    icon: 'account-box-outline',
    title: 'customers.title',
  }),
  screen('Invoices', 'invoices', 'manageBilling', {
    icon: 'receipt-text-outline',
    title: 'common.invoices',
  }),
  screen('Team', 'team', 'manageTeam', {
    icon: 'account-group-outline',
    title: 'common.team',
  }),
];

export const SCREENS = [
  screen('Customer', 'customers/:id', 'manageCustomers'),
  screen('NewInvoice', 'customers/:id/invoice', 'manageBilling'),
  screen('Invoice', 'invoices/:id', 'manageBilling'),
  screen('Import', 'import', 'manageCompany'),
  screen('Export', 'export', 'manageBilling'),
  screen('Rates', 'rates', 'manageCompany'),
  screen('BookOnline', 'book/:companyId', PUBLIC),
  screen('SetUpCompany', 'setup', PUBLIC),
  {
    name: 'ChoosePassword',
    component: ChoosePassword,
    path: 'reset',
    needs: PUBLIC,
  },
  screen('TeamMember', 'team/:id', 'manageTeam'),
  screen('Cars', 'cars', 'manageCompany'),
  screen('CompanySettings', 'company', 'manageCompany'),
  screen('MessageSettings', 'notices', 'manageCompany'),
];

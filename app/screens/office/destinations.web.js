import { lazy } from 'react';
import { PUBLIC } from '../../../rules/access';

// One file for each group of screens: whatever two files share would move into the app's first load.
const screenFrom = (load) => (name) => lazy(async () => ({ default: (await load())[name] }));
const teamScreen = screenFrom(() => import('./team/screens'));
const businessScreen = screenFrom(() => import('./businessScreens'));

const business = (name, path, needs, tab) => ({
  name,
  component: businessScreen(name),
  path,
  needs,
  ...tab,
});

export const TABS = [
  business('Customers', 'customers', 'manageCustomers', {
    icon: 'account-box-outline',
    title: 'customers.title',
  }),
  business('Invoices', 'invoices', 'manageBilling', {
    icon: 'receipt-text-outline',
    title: 'invoices.title',
  }),
  {
    name: 'Team',
    component: teamScreen('Team'),
    path: 'team',
    needs: 'manageTeam',
    icon: 'account-group-outline',
    title: 'team.title',
  },
];

export const SCREENS = [
  business('Customer', 'customers/:id', 'manageCustomers'),
  business('NewInvoice', 'customers/:id/invoice', 'manageBilling'),
  business('Invoice', 'invoices/:id', 'manageBilling'),
  business('Import', 'import', 'manageCompany'),
  business('Export', 'export', 'manageBilling'),
  business('Rates', 'rates', 'manageCompany'),
  business('BookOnline', 'book/:companyId', PUBLIC),
  {
    name: 'SetUpCompany',
    component: lazy(() => import('./SetUpCompany')),
    path: 'setup',
    needs: PUBLIC,
  },
  {
    name: 'ChoosePassword',
    component: lazy(() => import('../auth/ChoosePassword')),
    path: 'reset',
    needs: PUBLIC,
  },
  {
    name: 'TeamMember',
    component: teamScreen('TeamMember'),
    path: 'team/:id',
    needs: 'manageTeam',
  },
  { name: 'Cars', component: teamScreen('Cars'), path: 'cars', needs: 'manageCompany' },
  {
    name: 'CompanySettings',
    component: lazy(() => import('./company/CompanySettings')),
    path: 'company',
    needs: 'manageCompany',
  },
  {
    name: 'MessageSettings',
    component: lazy(() => import('./MessageSettings')),
    path: 'notices',
    needs: 'manageCompany',
  },
];

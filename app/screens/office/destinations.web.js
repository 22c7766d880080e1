import { lazy } from 'react';
import { PUBLIC } from '../../../rules/access';

// One file for both screens: whatever two files share would move into the app's first load.
const teamScreen = (name) =>
  lazy(async () => ({ default: (await import('./team/screens'))[name] }));

export const TABS = [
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

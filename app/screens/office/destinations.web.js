import { lazy } from 'react';
import { PUBLIC } from '../../../rules/access';

export const TABS = [];

export const SCREENS = [
  {
    name: 'SetUpCompany',
    component: lazy(() => import('./SetUpCompany')),
    path: 'setup',
    needs: PUBLIC,
  },
];

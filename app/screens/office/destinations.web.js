import { PUBLIC } from '../../../rules/access';
import SetUpCompany from './SetUpCompany';

export const TABS = [];

export const SCREENS = [
  { name: 'SetUpCompany', component: SetUpCompany, path: 'setup', needs: PUBLIC },
];

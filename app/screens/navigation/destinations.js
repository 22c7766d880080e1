// Every screen: its path under /app/, and the entry in the table of who may do what that it needs.
// With `getComponent`, a screen's code runs when it is first shown, so Sign In doesn't wait for it.
import { PUBLIC } from '../../../rules/access';
import SignIn from '../auth/SignIn';
import * as web from '../office/destinations';
import officePart from '../officePart';

export const TABS = [
  {
    name: 'Rides',
    component: officePart('Rides'),
    path: 'rides',
    needs: 'manageRides',
    icon: 'format-list-bulleted',
    title: 'board.title',
  },
  {
    name: 'MyTrips',
    getComponent: () => require('../dashboard/MyTrips').default,
    path: 'trips',
    needs: 'drive',
    icon: 'steering',
    title: 'trips.title',
  },
  ...web.TABS,
  {
    name: 'Settings',
    getComponent: () => require('../settings/Settings').default,
    path: 'settings',
    needs: 'useOwnAccount',
    icon: 'cog-outline',
    title: 'settings.title',
  },
];

const SIGN_OPTIONS = {
  orientation: 'landscape',
  animation: 'fade',
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

export const SCREENS = [
  { name: 'SignIn', component: SignIn, path: 'sign-in', needs: PUBLIC, signedOutOnly: true },
  {
    name: 'ForgotPassword',
    getComponent: () => require('../auth/ForgotPassword').default,
    path: 'forgot',
    needs: PUBLIC,
    signedOutOnly: true,
  },
  {
    name: 'TripDetail',
    getComponent: () => require('../ride/TripDetail').default,
    path: 'trip/:id',
    needs: 'readRides',
  },
  {
    name: 'PickupSign',
    getComponent: () => require('../ride/PickupSign').default,
    path: 'trip/:id/sign',
    needs: 'readRides',
    options: SIGN_OPTIONS,
  },
  {
    name: 'Waybill',
    getComponent: () => require('../ride/Waybill').default,
    path: 'trip/:id/waybill',
    needs: 'readRides',
  },
  {
    name: 'Reservation',
    component: officePart('Reservation'),
    path: 'reservation/:id?',
    needs: 'manageRides',
    tab: 'Rides',
  },
  { name: 'TimeOff', component: officePart('TimeOff'), path: 'time-off', needs: 'manageRides' },
  ...web.SCREENS,
];

// Every screen: its path under /app/, and the entry in the table of who may do what that it needs.
import { PUBLIC } from '../../../rules/access';
import ForgotPassword from '../auth/ForgotPassword';
import SignIn from '../auth/SignIn';
import MyTrips from '../dashboard/MyTrips';
import * as web from '../office/destinations';
import officePart from '../officePart';
import PickupSign from '../ride/PickupSign';
import TripDetail from '../ride/TripDetail';
import Waybill from '../ride/Waybill';
import Settings from '../settings/Settings';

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
    component: MyTrips,
    path: 'trips',
    needs: 'drive',
    icon: 'steering',
    title: 'trips.title',
  },
  ...web.TABS,
  {
    name: 'Settings',
    component: Settings,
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
    component: ForgotPassword,
    path: 'forgot',
    needs: PUBLIC,
    signedOutOnly: true,
  },
  { name: 'TripDetail', component: TripDetail, path: 'trip/:id', needs: 'readRides' },
  {
    name: 'PickupSign',
    component: PickupSign,
    path: 'trip/:id/sign',
    needs: 'readRides',
    options: SIGN_OPTIONS,
  },
  { name: 'Waybill', component: Waybill, path: 'trip/:id/waybill', needs: 'readRides' },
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

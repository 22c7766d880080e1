// What only the office sees, on a phone as on the web. Other screens reach these by `officePart`.
import { addOfficeTexts } from '../../locales/office';
import { i18n } from '../services/language';

addOfficeTexts(i18n);

export { default as Rides } from './dashboard/Rides';
export { default as RidePrice } from './office/rates/RidePrice';
export { default as DriverContact } from './ride/detail/DriverContact';
export { default as History } from './ride/detail/History';
export { default as NotSeen } from './ride/detail/NotSeen';
export { default as OfficeActions } from './ride/detail/OfficeActions';
export { default as OfficeRoute } from './ride/detail/OfficeRoute';
export { default as Rebook } from './ride/detail/Rebook';
export { default as ReportAnswers } from './ride/detail/ReportAnswers';
export { default as LateRecord } from './ride/detail/times/LateRecord';
export { default as Warnings } from './ride/detail/Warnings';
export { default as Reservation } from './ride/Reservation';
export { default as OfficeSettings } from './settings/OfficeSettings';
export { default as TimeOff } from './timeOff/TimeOff';

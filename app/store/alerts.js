import { createSlice } from '@reduxjs/toolkit';
import { isRoutine } from '../../rules/notices.js';

/**
 * How this device alerts its member. `permission` is granted, denied, undetermined or unsupported;
 * it and `reachesClosedApp` are null until known. `inApp` holds notices that wait for a banner.
 */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { permission: null, reachesClosedApp: null, inApp: [] },
  reducers: {
    alertingChanged: (alerts, { payload }) => ({ ...alerts, ...payload }),
    // Routine news gives way to any that follows it, and other news to more of the same ride.
    inAppAlertAdded(alerts, { payload: notice }) {
      const givesWay = (waiting) =>
        isRoutine(waiting) ||
        (!isRoutine(notice) && waiting.reservationId === notice.reservationId);
      alerts.inApp = [...alerts.inApp.filter((waiting) => !givesWay(waiting)), notice];
    },
    inAppAlertsClosed(alerts, { payload: ids }) {
      alerts.inApp = alerts.inApp.filter(({ id }) => !ids.includes(id));
    },
  },
});

export const { alertingChanged, inAppAlertAdded, inAppAlertsClosed } = alertsSlice.actions;
export const selectAlerts = alertsSlice.selectSlice;

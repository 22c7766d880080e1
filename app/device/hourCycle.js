import { getCalendars } from 'expo-localization';

export const hour12 = !getCalendars()[0].uses24hourClock;

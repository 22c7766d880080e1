const AT_THE_TERMINAL = { lat: 40.6443, lng: -73.7823 };

/** `answer` is what the driver says when asked, and with no `position` a fix never comes. */
export const gps = {};

beforeEach(() => {
  Object.assign(gps, {
    status: 'undetermined',
    canAskAgain: true,
    answer: 'granted',
    position: AT_THE_TERMINAL,
  });
});

export const getForegroundPermissionsAsync = async () => ({
  status: gps.status,
  granted: gps.status === 'granted',
  canAskAgain: gps.canAskAgain,
});

export const requestForegroundPermissionsAsync = jest.fn(async () => {
  gps.status = gps.answer;
  gps.canAskAgain = gps.answer !== 'denied';
  return getForegroundPermissionsAsync();
});

export const getLastKnownPositionAsync = async () => null;

export const getCurrentPositionAsync = jest.fn(async () => {
  if (gps.status !== 'granted') throw new Error('Not authorized to use location services');
  if (!gps.position) return new Promise(() => {});
  return { coords: { latitude: gps.position.lat, longitude: gps.position.lng } };
});

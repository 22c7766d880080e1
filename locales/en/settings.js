export default {
  title: 'Settings',
  language: 'Language',
  languageName: 'English',
  deviceLanguage: 'Same as this device',
  password: {
    title: 'Change password',
    hint: 'You stay signed in here. Your other devices will be signed out.',
    current: 'Current password',
    changed: 'Changed. Your other devices were signed out.',
  },
  company: {
    title: 'Company settings',
    hint: 'Name, timezone, dispatch phone, vehicle types',
    timezoneHint:
      'Booked rides stay at the same moment, so their pickup times will read differently.',
    country: 'Country, for phone numbers',
    dispatch: 'Dispatch',
    phone: 'Dispatch phone',
    phoneHint: 'With a number here, drivers get a Call Dispatch button.',
    lead: 'Lead time in minutes',
    leadHint: 'A ride needs attention when its driver is not on the way this long before pickup.',
    flightLink: 'Flight status link',
    flightLinkHint:
      'Drivers can then tap a trip’s flight. Copy a flight’s address from the site you use, and put {flight} in place of DL47, or {airline} and {number} in place of DL and 47.',
    flightBlanks: 'Only {flight}, {airline}, {number} and {date} can be filled in',
    flightMissing: 'Put {flight} where the flight’s number goes',
    vehicleTypes: 'Vehicle types',
    vehicleType: 'Vehicle type {{number}}',
    addVehicleType: 'Add vehicle type',
    removeVehicleType: 'Remove vehicle type {{number}}',
  },
  homeScreen: {
    title: 'Put this app on your home screen',
    steps: 'Open the browser’s menu and tap Add to Home screen.',
    onIphone:
      'Tap Share, then Add to Home Screen, and sign in there. It doesn’t share this tab’s sign-in or unsent taps.',
  },
  signOut: 'Sign Out',
  signOutQuestion: 'Sign out?',
  signOutMessage: 'This device will forget your rides and stop alerting you.',
  signOutUnsent_one:
    '{{count}} update hasn’t reached the office yet. It will still be sent once this app is open and online.',
  signOutUnsent_other:
    '{{count}} updates haven’t reached the office yet. They will still be sent once this app is open and online.',
};

export default {
  title: 'Settings',
  signOut: 'Sign Out',
  signOutQuestion: 'Sign out?',
  signOutMessage: 'This device will forget your rides and stop alerting you.',
  signOutUnsent_one:
    '{{count}} update hasn’t reached the office yet. It will still be sent once this app is open and online.',
  signOutUnsent_other:
    '{{count}} updates haven’t reached the office yet. They will still be sent once this app is open and online.',
};

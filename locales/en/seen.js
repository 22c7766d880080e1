export default {
  gotIt: 'Got it',
  yours: 'This trip is yours now',
  calledOff: '{{count}} trips were cancelled or taken off your list',
  showCalledOff: 'See which',
  seenAt: 'Saw the latest change at {{time}}',
  unseen: 'Has not seen the latest change',
  knows: 'Knows of this trip',
  toldAt: 'Told by {{name}} at {{time}}',
  untold: '{{name}} doesn’t know yet',
  lost: 'No longer their trip',
  call: 'Phone {{name}} with the news',
  told: 'Told by phone',
  history: {
    told: '{{name}} was told by phone',
    loss_seen: 'The former driver saw that the ride was taken away',
  },
  stranded: {
    title_one: '{{count}} update from {{name}} hasn’t reached the office',
    title_other: '{{count}} updates from {{name}} haven’t reached the office',
    someone: 'an earlier sign-in',
    connection: 'Waiting for a connection. Keep this app open once you are online.',
    signIn:
      'Waiting for them to sign in on this device again. If they can’t, read these to the office:',
    discard: 'Discard',
    discardTitle: 'Discard these updates?',
    discardMessage: 'The office will never get them from this device.',
  },
};

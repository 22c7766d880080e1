export default {
  title: 'My Trips',
  period: {
    today: 'Today',
    upcoming: 'Upcoming',
    past: 'Past',
  },
  upcomingNews: 'Upcoming, with trips you haven’t opened',
  empty: 'No trips assigned',
  emptyHint: {
    today: 'A trip appears here the moment the office gives it to you.',
    upcoming: 'Trips for tomorrow and later appear here.',
    past: 'Trips appear here once they are finished.',
  },
  new: 'New',
  changed: 'Changed',
  details: 'Details',
  showSign: 'Show Sign',
  mark: 'Mark {{status}}',
  notYet: 'Not yet',
  unsent: 'Saved here, not sent yet',
  waiting: 'Waiting {{duration}}',
  waited: 'Waited {{duration}}',
  directions: '{{label}}: {{address}}. Get directions',
  noMapApp: 'No map app could be opened.',
  refused: 'Trip #{{number}}: your “{{what}}” at {{time}} was not applied. {{reason}}.',
  ask: {
    complete: {
      title: 'Complete this trip?',
      message: 'Only the office can reopen trip #{{number}} afterwards.',
      confirm: 'Complete trip',
    },
    farAway: {
      title: 'Start this trip already?',
      message: 'Its pickup is not until {{when}}.',
      confirm: 'Start trip',
    },
    secondRide: {
      title: 'Start a second trip?',
      message: 'Trip #{{number}} is still running.',
      confirm: 'Start trip',
    },
  },
};

export default {
  title: 'Rides',
  empty: 'No rides on this date',
  schedule: 'Schedule a ride',
  newRide: 'New ride',
};

export default {
  assigned: 'New trip: {{when}}',
  cancelled: 'Trip cancelled: {{when}}',
  booked: 'Booked online: {{when}}',
  changed: 'Trip changed: {{change}}',
  fieldNow: '{{field}} now {{value}}',
  unassigned: 'The office took it off your list.',
  burst_one: '{{count}} more driver update',
  burst_other: '{{count}} more driver updates',
  burstHint: 'Rides shows where each trip stands.',
};

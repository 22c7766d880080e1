export default {
  assigned: 'New trip: {{when}}',
  cancelled: 'Trip cancelled: {{when}}',
  booked: 'Booked online: {{when}}',
  changed: 'Trip changed: {{change}}',
  fieldNow: '{{field}} now {{value}}',
  unassigned: 'The office took it off your list.',
};

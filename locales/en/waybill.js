export default {
  title: 'Waybill',
  atAirports: 'At airports',
  permit: 'Permit number',
  permitHint: 'Shown on each trip’s waybill, for airport and licensing inspectors.',
  booked: 'Booked',
  bookedBy: 'Booked by',
  pickupAt: 'Pickup time',
  vehicle: 'Vehicle',
  passenger: 'Passenger',
  service: 'Service',
};

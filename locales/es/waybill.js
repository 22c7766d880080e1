export default {
  title: 'Hoja de ruta',
  atAirports: 'En los aeropuertos',
  permit: 'Número de licencia',
  permitHint: 'Aparece en la hoja de ruta de cada viaje, para los inspectores.',
  booked: 'Fecha de la reserva',
  bookedBy: 'Reservado por',
  pickupAt: 'Hora de recogida',
  vehicle: 'Vehículo',
  passenger: 'Pasajero',
  service: 'Servicio',
};

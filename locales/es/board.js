export default {
  title: 'Viajes',
  empty: 'No hay viajes en esta fecha',
  schedule: 'Programar un viaje',
  newRide: 'Nuevo viaje',
};

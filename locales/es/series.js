export default {
  title: 'Más viajes como este',
  repeat: 'Repetir los',
  until: 'Repetir hasta',
  cars: 'Vehículos',
  save_one: 'Guardar {{count}} viaje',
  save_other: 'Guardar {{count}} viajes',
  span_one: '{{count}} viaje, del {{first}} al {{last}}.',
  span_other: '{{count}} viajes, del {{first}} al {{last}}.',
  eachCar: 'Los pasajeros y el precio son por vehículo. Solo el primero lleva este conductor.',
  laterClashes_one: 'Este conductor no está disponible en {{count}} día posterior: {{days}}',
  laterClashes_other: 'Este conductor no está disponible en {{count}} días posteriores: {{days}}',
  carUnchecked:
    'El auto solo se comprueba para el primer día. El tablero marca los conflictos posteriores.',
  carInGroup: 'Vehículo {{number}} de {{count}}',
  repeats: 'Parte de una serie',
  scope: {
    title: '¿Qué viajes cambian?',
    label: 'Qué viajes',
    one: 'Solo este viaje',
    following: 'Este y los siguientes',
    edit: 'Los siguientes toman solo lo que cambiaste y conservan su fecha. Los que ya empezaron no se tocan.',
    cancel: 'Los siguientes que ya empezaron no se tocan.',
  },
  notApplied:
    'Esto ya se había reservado con el n.º {{number}}, así que tu cambio de días o vehículos no se aplicó. Deshazlo, o cancela esos viajes y reserva de nuevo.',
  faults: {
    weekdays: 'Elige al menos un día de la semana, del 1 (lunes) al 7',
    until: 'Escribe el último día',
    endsEarly: 'El último día es anterior al primer viaje',
    tooMany: 'Son más de {{limit}} viajes. Elige un último día más cercano.',
    someLeft:
      'El cambio se guardó, salvo en los viajes en los que no encaja. Edítalos uno por uno: {{numbers}}',
    onlyCancelling: 'Solo una cancelación de la oficina puede aplicarse a los viajes siguientes',
  },
};

export default {
  assigned: 'Viaje nuevo: {{when}}',
  cancelled: 'Viaje cancelado: {{when}}',
  booked: 'Reserva en línea: {{when}}',
  changed: 'Viaje modificado: {{change}}',
  fieldNow: '{{field}} ahora {{value}}',
  unassigned: 'La oficina lo quitó de tu lista.',
  burst_one: '{{count}} actualización más de conductores',
  burst_other: '{{count}} actualizaciones más de conductores',
  burstHint: 'En Viajes puedes ver cómo va cada uno.',
};

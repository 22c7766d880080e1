export default {
  assigned: 'Viaje nuevo: {{when}}',
  cancelled: 'Viaje cancelado: {{when}}',
  booked: 'Reserva en línea: {{when}}',
  changed: 'Viaje modificado: {{change}}',
  fieldNow: '{{field}} ahora {{value}}',
  unassigned: 'La oficina lo quitó de tu lista.',
};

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
  title: 'Notificaciones',
  onlyWhileOpen: 'Avisos solo mientras la app está abierta',
  hint: {
    always: 'Avisos incluso con la app cerrada',
    off: 'Sin avisos en este dispositivo. Las listas siguen actualizándose.',
    undetermined: 'Activa las notificaciones para ver los avisos también sobre otras apps.',
    denied: 'El permiso de notificaciones está denegado. Concédelo en los ajustes del teléfono.',
    denied_web:
      'El permiso de notificaciones está denegado. Concédelo en los ajustes del navegador para este sitio.',
    unsupported:
      'Este navegador solo muestra los avisos dentro de la app. Las notificaciones requieren una dirección HTTPS y, en un iPhone, añadir la app a la pantalla de inicio.',
  },
  allow: 'Activar notificaciones',
  hide: 'Ocultar avisos',
  moreWaiting: '{{count}} más',
  channel: { trips: 'Viajes e incidencias', progress: 'Avance de los conductores' },
};

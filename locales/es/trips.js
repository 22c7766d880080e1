export default {
  title: 'Mis viajes',
  period: {
    today: 'Hoy',
    upcoming: 'Próximos',
    past: 'Pasados',
  },
  upcomingNews: 'Próximos, con viajes que no has abierto',
  empty: 'No hay viajes asignados',
  emptyHint: {
    today: 'Un viaje aparece aquí en cuanto la oficina te lo asigna.',
    upcoming: 'Aquí aparecen los viajes de mañana en adelante.',
    past: 'Los viajes aparecen aquí cuando terminan.',
  },
  new: 'Nuevo',
  changed: 'Cambió',
  details: 'Detalles',
  showSign: 'Mostrar cartel',
  mark: 'Marcar: {{status}}',
  notYet: 'Todavía no',
  unsent: 'Guardado aquí, aún sin enviar',
  waiting: 'Esperando {{duration}}',
  waited: 'Esperó {{duration}}',
  directions: '{{label}}: {{address}}. Cómo llegar',
  noMapApp: 'No se pudo abrir ninguna app de mapas.',
  refused: 'Viaje #{{number}}: tu «{{what}}» de las {{time}} no se aplicó. {{reason}}.',
  ask: {
    complete: {
      title: '¿Completar este viaje?',
      message: 'Después, solo la oficina podrá reabrir el viaje #{{number}}.',
      confirm: 'Completar viaje',
    },
    farAway: {
      title: '¿Empezar ya este viaje?',
      message: 'La recogida no es hasta el {{when}}.',
      confirm: 'Empezar viaje',
    },
    secondRide: {
      title: '¿Empezar un segundo viaje?',
      message: 'El viaje #{{number}} sigue en marcha.',
      confirm: 'Empezar viaje',
    },
  },
};

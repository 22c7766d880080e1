export default {
  title: 'Ajustes',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión?',
  signOutMessage: 'Este dispositivo olvidará tus viajes y dejará de avisarte.',
  signOutUnsent_one:
    '{{count}} actualización aún no llegó a la oficina. Se enviará cuando esta app esté abierta y con conexión.',
  signOutUnsent_other:
    '{{count}} actualizaciones aún no llegaron a la oficina. Se enviarán cuando esta app esté abierta y con conexión.',
};

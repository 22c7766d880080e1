export default {
  title: 'Ajustes',
  language: 'Idioma',
  languageName: 'Español',
  deviceLanguage: 'El de este dispositivo',
  password: {
    title: 'Cambiar contraseña',
    hint: 'Tu sesión seguirá abierta aquí y se cerrará en tus otros dispositivos.',
    current: 'Contraseña actual',
    changed: 'Contraseña cambiada. Se cerró la sesión en tus otros dispositivos.',
  },
  company: {
    title: 'Ajustes de la empresa',
    hint: 'Nombre, zona horaria, teléfono de la central, tipos de vehículo',
    timezoneHint:
      'Los viajes ya reservados no se mueven, así que su hora de recogida se verá distinta.',
    country: 'País de los teléfonos',
    dispatch: 'Central',
    phone: 'Teléfono de la central',
    phoneHint: 'Si hay un número, los conductores tendrán un botón para llamar a la central.',
    lead: 'Antelación en minutos',
    leadHint:
      'Un viaje aparece en «Por atender» si falta este tiempo para la recogida y su conductor no está en camino.',
    flightLink: 'Enlace al estado del vuelo',
    flightLinkHint:
      'Así los conductores podrán tocar el vuelo de un viaje. Copia la dirección de un vuelo de la web que uses y pon {flight} en lugar de DL47, o {airline} y {number} en lugar de DL y 47.',
    flightBlanks: 'Solo se pueden rellenar {flight}, {airline}, {number} y {date}',
    flightMissing: 'Pon {flight} donde va el número del vuelo',
    vehicleTypes: 'Tipos de vehículo',
    vehicleType: 'Tipo de vehículo {{number}}',
    addVehicleType: 'Añadir tipo de vehículo',
    removeVehicleType: 'Quitar el tipo de vehículo {{number}}',
  },
  homeScreen: {
    title: 'Añade esta app a tu pantalla de inicio',
    steps: 'Abre el menú del navegador y toca Añadir a pantalla de inicio.',
    onIphone:
      'Toca Compartir, luego Añadir a pantalla de inicio, e inicia sesión allí. No comparte con esta pestaña la sesión ni lo que quede por enviar.',
  },
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión?',
  signOutMessage: 'Este dispositivo olvidará tus viajes y dejará de avisarte.',
  signOutUnsent_one:
    '{{count}} actualización aún no llegó a la oficina. Se enviará cuando esta app esté abierta y con conexión.',
  signOutUnsent_other:
    '{{count}} actualizaciones aún no llegaron a la oficina. Se enviarán cuando esta app esté abierta y con conexión.',
};

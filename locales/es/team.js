export default {
  add: 'Añadir persona',
  member: 'Miembro del equipo',
  close: 'Cerrar',
  search: 'Buscar por nombre, correo o teléfono',
  show: 'Mostrar',
  group: {
    all: 'Todos',
    drivers: 'Conductores',
    office: 'Oficina',
    notSignedIn: 'Aún no han entrado',
    disabled: 'Desactivados',
  },
  noMatch: 'No hay coincidencias',
  showEveryone: 'Mostrar a todos',
  first: {
    title: 'Aún no hay conductores',
    hint: 'Crea una cuenta para cada conductor. Si conduces tú, tu propia cuenta sirve para las dos cosas.',
    add: 'Añadir un conductor',
  },
  signedInAgo: 'Inició sesión hace {{duration}}',
  notSignedIn: 'Aún no ha iniciado sesión',
  disabled: 'Cuenta desactivada',
  gone: 'Ya no está en el equipo',

  name: 'Nombre',
  phone: 'Teléfono (opcional)',
  role: 'Rol',
  roleHint: {
    operator: 'Lleva todos los viajes y administra el equipo y los ajustes de la empresa.',
    dispatcher: 'Reserva, asigna y sigue todos los viajes.',
    driver: 'Ve solo sus propios viajes y actualiza su estado.',
  },
  alsoDrives: 'También conduce',
  alsoDrivesHint: 'Se le pueden asignar viajes y tiene Mis viajes en la misma cuenta.',
  ownRoleWarning: 'Perderás el acceso a esta página. Solo otro operador podrá devolvértelo.',
  firstPassword: 'Contraseña (opcional)',
  firstPasswordHint: 'Déjala en blanco para obtener un enlace con el que elija la suya.',
  passwordHint: 'Se cerrarán todas las sesiones de {{name}}. Dile tú la nueva contraseña.',

  action: {
    test: 'Enviar una prueba',
    edit: 'Editar datos y rol',
    link: 'Mostrar un enlace de acceso',
    password: 'Asignar una contraseña',
    enable: 'Activar cuenta',
    disable: 'Desactivar cuenta',
    remove: 'Quitar del equipo',
  },
  access: {
    enable: {
      title: '¿Activar la cuenta de {{name}}?',
      message:
        'Podrá volver a iniciar sesión con su contraseña. Sus sesiones anteriores siguen cerradas.',
      confirm: 'Activar',
    },
    disable: {
      title: '¿Desactivar la cuenta de {{name}}?',
      message:
        'Perderá el acceso de inmediato. Su teléfono cerrará la sesión y borrará sus viajes en cuanto tenga conexión. Puedes volver a activarla.',
      confirm: 'Desactivar',
    },
    remove: {
      title: '¿Quitar a {{name}}?',
      message:
        'Perderá el acceso de inmediato y no se puede deshacer. Los viajes anteriores conservan su nombre.',
      confirm: 'Quitar',
    },
  },

  rides: {
    title_one: '{{count}} viaje sin terminar',
    title_other: '{{count}} viajes sin terminar',
    next_one: 'Tiene {{count}} viaje sin terminar, que podrás reasignar a continuación.',
    next_other: 'Tiene {{count}} viajes sin terminar, que podrás reasignar a continuación.',
    stranded_one: 'Nadie hará este viaje hasta que lo reasignes.',
    stranded_other: 'Nadie hará estos viajes hasta que los reasignes.',
    move_one: 'Reasignar {{count}} viaje',
    move_other: 'Reasignar {{count}} viajes',
    newDriver: 'Nuevo conductor',
    inProgressStays:
      'Los viajes en curso no se incluyen. Reasígnalos uno a uno para indicar dónde está el pasajero.',
    showMore: 'Mostrar más',
  },

  copy: 'Copiar',
  copied: 'Copiado',
  qrCode: 'Código QR del enlace de abajo',
  link: {
    title: 'Enlace de acceso para {{name}}',
    hint: 'Pídele que escanee el código con la cámara de su teléfono o envíale el enlace. Elegirá una contraseña y entrará en su cuenta.',
    onlyHere:
      'Este enlace solo se abre en esta computadora, así que no lo envíes a un teléfono. Puede elegir su contraseña aquí.',
    expires:
      'Sirve una sola vez, hasta el {{time}}. Quien lo tenga puede quedarse con esta cuenta. Los enlaces anteriores ya no sirven.',
    ending_one:
      'El enlace de acceso sin usar de {{names}} dejará de servir, porque este operador puede tener una copia. Muéstrale uno nuevo.',
    ending_other:
      'Los enlaces de acceso sin usar de {{names}} dejarán de servir, porque este operador puede tener copias. Muéstrales otros nuevos.',
    mayEnd: 'Los enlaces de acceso sin usar que creó este operador dejarán de servir.',
  },
  app: {
    title: 'Instalar la app en un teléfono',
    open: '1. Escanea este código con la cámara del teléfono o abre la dirección en su navegador.',
    addToHome: '2. $t(settings.homeScreen.steps)',
    signIn: '3. Ábrela desde la pantalla de inicio e inicia sesión.',
  },
  https: {
    missing: 'Este servidor no tiene dirección HTTPS',
    cost: {
      never: 'Los teléfonos no pueden abrir la dirección que estás usando. Mira cómo solucionarlo.',
      http: 'Las contraseñas se envían sin cifrar. Mira cómo solucionarlo.',
    },
    title: 'Configurar una dirección HTTPS',
    why: 'Los viajes funcionan sin ella, pero los navegadores no permiten usar la ubicación, recibir notificaciones ni abrir la app sin conexión.',
    pointDomain:
      '1. Apunta un dominio a la computadora donde funciona este servidor y abre sus puertos 80 y 443.',
    domain: 'Tu dominio',
    domainHint: 'Escribe un nombre como {{example}}',
    restart: '2. Detén el servidor y vuelve a iniciarlo con su dirección:',
    runProxy:
      '3. Instala Caddy, un servidor web gratuito que obtiene el certificado por ti, y ejecútalo en otra terminal:',
    portBusy: 'En Debian o Ubuntu, detén antes el Caddy que inicia apt: sudo systemctl stop caddy',
    wifiTitle: '¿Solo quieres probar?',
    wifi: 'Inicia el servidor así y abre esta página en la dirección de red que muestre. Los teléfonos de la misma red wifi podrán conectarse, sin cifrado.',
  },
};

export default {
  signIn: 'Iniciar sesión',
  signInHint: 'Usa la cuenta que te dio tu empresa.',
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  backToSignIn: 'Volver al inicio de sesión',
  companyName: 'Nombre de la empresa',
  timezone: 'Zona horaria',
  server: {
    title: 'Encuentra tu empresa',
    hint: 'Escribe o pega la dirección con la que tu oficina abre Limo Dispatch.',
    address: 'Dirección del servidor',
    submit: 'Continuar',
    change: '{{host}} · Cambiar',
    malformed: 'Escribe una dirección web, como dispatch.example.com',
    needsHttps: 'Usa la dirección con https://. Con http:// solo funciona en tu propia red.',
    noAnswer:
      'Ningún servidor de Limo Dispatch respondió en {{url}}. Revisa la dirección y tu conexión.',
  },
  setup: {
    title: 'Crea tu empresa',
    hint: 'Serás su operador y después podrás añadir conductores.',
    expiredHint:
      'Si tu empresa ya está creada, inicia sesión. Si no, vuelve a arrancar el servidor y abre el enlace que muestre.',
    yourName: 'Tu nombre',
    drives: 'Yo también conduzco',
    drivesHint: 'Reserva viajes y hazlos tú con esta misma cuenta.',
    submit: 'Crear empresa',
  },
  forgot: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Recupera tu acceso',
    hint: 'Te enviaremos un enlace por correo para que elijas una contraseña nueva.',
    submit: 'Enviarme un enlace',
    sentTitle: 'Revisa tu correo',
    sent: 'Si {{email}} tiene una cuenta, el enlace va en camino. Sirve una sola vez, durante una hora. Si no llega, habla con el operador de tu empresa.',
    askOperator:
      'Este servidor no envía correos. Pide al operador de tu empresa una contraseña nueva o un enlace de acceso.',
    ifOperator:
      'Si eres el operador, ejecuta esto con tu correo para obtener un enlace. Necesita el DATABASE_URL del servidor, si lo tiene.',
    ifOperatorElsewhere:
      'Si eres el operador, ejecuta esto en el servidor con tu correo y su carpeta de datos para obtener un enlace. El servidor muestra el comando exacto al arrancar.',
  },
  choose: {
    title: 'Elige tu contraseña',
    hint: 'A partir de ahora iniciarás sesión con este correo y esta contraseña.',
    submit: 'Guardar e iniciar sesión',
    replacesSignIn: 'Se cerrará la sesión que {{name}} tiene abierta aquí.',
    expiredHint:
      'Si ya elegiste una contraseña, inicia sesión con ella. Si no, usa «¿Olvidaste tu contraseña?» o pide otro enlace al operador de tu empresa.',
    openApp: 'Abrir la app',
  },
};

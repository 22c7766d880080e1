export default {
  signIn: 'Iniciar sesión',
  signInHint: 'Usa la cuenta que te dio tu empresa.',
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  backToSignIn: 'Volver al inicio de sesión',
  companyName: 'Nombre de la empresa',
  timezone: 'Zona horaria',
  setup: {
    title: 'Crea tu empresa',
    hint: 'Serás su operador y después podrás añadir conductores.',
    needsLink: 'Abre el enlace de un solo uso que mostró el servidor al arrancar.',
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
    ifOperator: 'Si eres el operador, ejecuta esto en el servidor para obtener un enlace:',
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

export default {
  signIn: 'Iniciar sesión',
  signInHint: 'Usa la cuenta que te dio tu empresa.',
  email: 'Correo',
  password: 'Contraseña',
  companyName: 'Nombre de la empresa',
  timezone: 'Zona horaria',
  setup: {
    title: 'Crea tu empresa',
    hint: 'Serás su operador y después podrás añadir conductores.',
    needsLink: 'Abre el enlace de un solo uso que mostró el servidor al arrancar.',
    yourName: 'Tu nombre',
    submit: 'Crear empresa',
  },
};

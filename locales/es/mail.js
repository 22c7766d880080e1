export default {
  reset: {
    subject: 'Elige una contraseña nueva para Limo Dispatch',
    text: 'Abre este enlace para elegir una contraseña nueva:\n\n{{link}}\n\nSirve una sola vez, durante una hora. Si no lo pediste, puedes ignorar este correo.',
  },
};

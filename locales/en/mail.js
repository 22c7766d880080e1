export default {
  reset: {
    subject: 'Choose a new Limo Dispatch password',
    text: 'Open this link to choose a new password:\n\n{{link}}\n\nIt works once, for one hour. If you didn’t ask for it, you can ignore this email.',
  },
};

export default {
  signIn: 'Sign In',
  signInHint: 'Use the login your company gave you.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  backToSignIn: 'Back to Sign In',
  companyName: 'Company name',
  timezone: 'Timezone',
  setup: {
    title: 'Create your company',
    hint: 'You will be its operator, and can add drivers next.',
    needsLink: 'Open the one-time link that the server printed when it started.',
    yourName: 'Your name',
    drives: 'I also drive',
    drivesHint: 'Book rides and drive them from this one login.',
    submit: 'Create company',
  },
  forgot: {
    link: 'Forgot password?',
    title: 'Forgot your password?',
    hint: 'We will email you a link to choose a new one.',
    submit: 'Email me a link',
    sentTitle: 'Check your email',
    sent: 'If {{email}} has a login, a link is on its way. It works once, for an hour. If none arrives, ask your company’s operator.',
    askOperator:
      'This server doesn’t send email. Ask your company’s operator, who can give you a new password or a sign-in link.',
    ifOperator: 'If you are the operator, run this on the server to get a link:',
  },
  choose: {
    title: 'Choose your password',
    hint: 'From now on you sign in with this email and password.',
    submit: 'Save and sign in',
    replacesSignIn: '{{name}} is signed in here, and will be signed out.',
    expiredHint:
      'If you have already chosen a password, sign in with it. Otherwise use “Forgot password?” or ask your company’s operator for a new link.',
    openApp: 'Open the app',
  },
};

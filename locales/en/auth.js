export default {
  signIn: 'Sign In',
  signInHint: 'Use the login your company gave you.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  backToSignIn: 'Back to Sign In',
  companyName: 'Company name',
  timezone: 'Timezone',
  server: {
    title: 'Find your company',
    hint: 'Type or paste the address that your office uses to open Limo Dispatch.',
    address: 'Server address',
    submit: 'Continue',
    change: '{{host}} · Change',
    malformed: 'Enter a web address, like dispatch.example.com',
    needsHttps: 'Use the https:// address. Plain http:// works only on your own network.',
    noAnswer: 'No Limo Dispatch server answered at {{url}}. Check the address and your connection.',
  },
  setup: {
    title: 'Create your company',
    hint: 'You will be its operator, and can add drivers next.',
    expiredHint:
      'If your company has been created, sign in. Otherwise start the server again, and open the link that it prints.',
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
    ifOperator:
      'If you are the operator, run this with your email to get a link. It needs the server’s DATABASE_URL, if that is set.',
    ifOperatorElsewhere:
      'If you are the operator, run this on the server with your email and its data folder to get a link. The server prints the exact command when it starts.',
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

export default {
  signIn: 'Sign In',
  signInHint: 'Use the login your company gave you.',
  email: 'Email',
  password: 'Password',
  companyName: 'Company name',
  timezone: 'Timezone',
  setup: {
    title: 'Create your company',
    hint: 'You will be its operator, and can add drivers next.',
    needsLink: 'Open the one-time link that the server printed when it started.',
    yourName: 'Your name',
    submit: 'Create company',
  },
};

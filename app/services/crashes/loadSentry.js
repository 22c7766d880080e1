export default () => require('./sentry');

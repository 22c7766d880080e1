// A file of its own in the web build, since it is as large as a fifth of the app.
export default () => import('./sentry');

export default {
  name: 'Limo Dispatch',
  slug: 'limo-dispatch',
  scheme: 'limodispatch',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

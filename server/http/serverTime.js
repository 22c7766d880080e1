export const TIME_HEADER = 'x-server-time';

/** Devices correct their clocks by this. `Date` has whole seconds only, and a proxy may replace it. */
export const tellTime = (app, now) =>
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(TIME_HEADER, now());
    done();
  });

import compress from '@fastify/compress';

/** Gzips the longer answers of the routes that are added to `app` after this. */
export const compressAnswers = (app) =>
  app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });

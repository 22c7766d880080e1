import { PassThrough } from 'node:stream';
import pLimit from 'p-limit';
import { IMPORT_KINDS } from '../../rules/files/columns.js';
import { importInput } from '../../rules/input/files.js';
import { LIMITS } from '../../rules/limits.js';
import { refuse } from '../../rules/refusal.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { handleError, parse, Refused } from '../http/refusals.js';
import { reportOf } from './report.js';
import { runImport } from './runImport.js';

const MOST_WAITING = 5;

/**
 * An answer that starts with a space for each percent saved, which JSON allows. It needs no second
 * call, so it works whichever server has the import.
 */
function progressiveAnswer(reply) {
  const stream = new PassThrough();
  let sent = 0;
  return {
    onProgress(share) {
      if (sent === 0) reply.type('application/json').header('x-accel-buffering', 'no').send(stream);
      for (; sent <= share * 100; sent += 1) stream.write(' ');
    },
    async finish(running) {
      try {
        const report = await running;
        if (sent === 0) return report;
        stream.end(JSON.stringify(report));
      } catch (error) {
        if (sent === 0) throw error;
        stream.destroy(error);
      }
      return reply;
    },
  };
}

function errorHandler(error, request, reply) {
  const tooBig = refuse('too_large', 'files.refused.tooBig', { limit: LIMITS.importMegabytes });
  return handleError(error.statusCode === 413 ? new Refused(tooBig) : error, request, reply);
}

export default async function importRoutes(app, { db, log, now }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  const options = needs('manageCompany', {
    bodyLimit: LIMITS.importMegabytes * 2 ** 20,
    errorHandler,
  });

  const turns = new Map();
  function inTurn({ id }, work) {
    if (!turns.has(id)) turns.set(id, pLimit(1));
    if (turns.get(id).pendingCount < MOST_WAITING) return turns.get(id)(work);
    throw new Refused(refuse('rate_limited', 'files.refused.busy', { retryAfter: 30 }));
  }

  for (const kind of IMPORT_KINDS) {
    const schema = importInput(kind);
    app.post(`/import/${kind}`, options, async (request, reply) => {
      const { caller, body } = request;
      const { progress, ...choices } = parse(schema, request.query);
      if (!body?.length) throw new Refused(refuse('invalid', 'files.refused.empty'));

      const answer = progressiveAnswer(reply);
      const onProgress = (share) => progress && answer.onProgress(share);
      const running = inTurn(caller.company, () =>
        runImport(kind, body, choices, { db, log, caller, now: now(), onProgress }),
      );
      return answer.finish(running.then((file) => reportOf(file, localeOf(request).t)));
    });
  }
}

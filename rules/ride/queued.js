import { addCost } from './costs.js';
import { openReport } from './reports.js';
import { markSeen } from './seen.js';
import { tickStop } from './stops.js';
import { applyTap } from './taps.js';

/**
 * What a phone's queue can hold, by `type`, which is also the last part of its call's path. `bodyOf`
 * gives that call's body for a stored item, and `rule` is what the server does with it.
 */
export const QUEUED_KINDS = {
  status: {
    rule: applyTap,
    bodyOf: ({ id, newStatus, at, location }) => ({
      id,
      status: newStatus,
      at,
      location,
      asDriver: true,
    }),
  },
  report: {
    rule: openReport,
    bodyOf: ({ id, kind, note, minutes, at }) => ({ id, kind, note, minutes, at }),
  },
  stops: {
    rule: tickStop,
    bodyOf: ({ id, at, index, text, reached }) => ({ id, at, index, text, reached }),
  },
  costs: {
    rule: addCost,
    bodyOf: ({ id, at, kind, amount, currency, note }) => ({
      id,
      at,
      kind,
      amount,
      currency,
      note,
    }),
  },
  seen: { rule: markSeen, bodyOf: ({ version, at, lost = false }) => ({ version, at, lost }) },
};

/** A later release, in another browser tab or before a rollback, may have stored other kinds. */
export const isKnownKind = ({ type }) => Object.hasOwn(QUEUED_KINDS, type);

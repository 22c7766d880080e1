import { translateFields } from '../../locales/index.js';
import { localeFor } from '../http/locale.js';
import { Refused } from '../http/refusals.js';
import { plainCauseOf } from '../systemErrors.js';

function explainRefusal({ key, params, fields }) {
  const { t } = localeFor('en');
  if (!fields) return t(key, params);
  return Object.entries(translateFields(fields, t))
    .map(([name, message]) => `${name}: ${message}`)
    .join('\n');
}

/** Why a command failed, for the person who ran it. */
export function explain(error) {
  if (error instanceof Refused) return explainRefusal(error.refusal);
  return plainCauseOf(error) ?? error.message;
}

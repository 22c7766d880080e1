import * as v from 'valibot';
import { refuse, refuseFields } from '../refusal.js';

// Stands in wherever a rule has no words of its own: a missing value, or one of the wrong kind.
const message = ({ input }) =>
  input === undefined || input === null ? 'input.required' : 'input.wrongKind';

/** A fault is filed under its field, and one in a list also under its place ("lines.1", "lines.1.amount"). */
function namesOf(path) {
  const keys = path.map(({ key }) => key);
  if (typeof keys[1] !== 'number') return [keys[0]];
  return keys.map((_, depth) => keys.slice(0, depth + 1).join('.'));
}

/** Reads input with a schema: `{value}`, or a refusal that names each faulty field. */
export function check(schema, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return refuse('invalid', 'errors.notAnObject');
  }
  const { success, output, issues } = v.safeParse(schema, input, { message, abortPipeEarly: true });
  if (success) return { value: output };

  const fields = {};
  for (const issue of issues) {
    const params = typeof issue.requirement === 'number' ? { limit: issue.requirement } : undefined;
    for (const name of namesOf(issue.path)) fields[name] ??= { key: issue.message, params };
  }
  return refuseFields(fields);
}

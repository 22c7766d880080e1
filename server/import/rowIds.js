import { v5 as idFromText } from 'uuid';

/**
 * Returns `idFor(contents)`. A row gets the same id in every run and on every server, so that it is
 * stored once even if two imports meet. Alike rows are told apart by their count.
 */
export function createRowIds(companyId) {
  const counts = new Map();
  return function idFor(contents) {
    const text = JSON.stringify([companyId, contents]);
    counts.set(text, (counts.get(text) ?? 0) + 1);
    return idFromText(Buffer.from(text + counts.get(text)), idFromText.URL);
  };
}

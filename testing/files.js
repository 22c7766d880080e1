import { parse } from 'csv-parse/sync';

/** Sends a file, given as text or bytes, and resolves with `{status, body}`. */
export const sendFile = (member, path, file) =>
  member.call('POST', `/import/${path}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

export async function importFile(member, path, file) {
  const { status, body } = await sendFile(member, path, file);
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** An import's report in brief: the rows created and skipped, and each problem's row and field. */
export const countsOf = ({ created, skipped, problems }) => [
  created,
  skipped,
  problems.map(({ row, field }) => `${row} ${field}`),
];

/** An export's rows, each with its cells by header. */
export const rowsOfCsv = (text, delimiter = ',') =>
  parse(text, { bom: true, columns: true, delimiter });

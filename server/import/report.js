// An import's answer, in its reader's language.

const PREVIEWED_ROWS = 50;
const MOST_LISTED = 8;

function listOf(items, t) {
  const listed = items.slice(0, MOST_LISTED).join(', ');
  const more = items.length - MOST_LISTED;
  return more > 0 ? t('files.note.andMore', { listed, more }) : listed;
}

function rowNotes(records, t) {
  const byName = new Map();
  for (const { row, notes } of records) {
    for (const [name, text] of notes) {
      if (!byName.has(name)) byName.set(name, { rows: [], texts: new Set() });
      byName.get(name).rows.push(row);
      byName.get(name).texts.add(text);
    }
  }
  return Array.from(byName, ([name, { rows, texts }]) =>
    t('files.note.onRows', {
      count: rows.length,
      rows: listOf(rows, t),
      note: t(`files.note.${name}`, { texts: listOf([...texts], t) }),
    }),
  );
}

function notesOf({ records, columns, sheet, hasOtherSheets, dayOrder }, t) {
  const unused = columns.flatMap(({ header, field, example }, index) =>
    !field && (header || example) ? header || t('files.unnamed', { number: index + 1 }) : [],
  );
  return [
    hasOtherSheets && t('files.note.sheet', { sheet }),
    unused.length > 0 && t('files.note.unused', { texts: unused.join(', ') }),
    ...rowNotes(
      records.filter(({ isThere }) => !isThere),
      t,
    ),
    dayOrder?.isOpen && t(dayOrder.dayFirst ? 'files.note.dayFirst' : 'files.note.monthFirst'),
  ].filter(Boolean);
}

function problemsIn(records, t) {
  // A wrong column gives every row the same fault.
  const messages = new Map();
  function messageOf(fault) {
    const key = JSON.stringify(fault);
    if (!messages.has(key)) messages.set(key, t(fault.key, fault.params));
    return messages.get(key);
  }
  return records.flatMap(({ row, faults = {} }) =>
    Object.entries(faults).map(([field, fault]) => ({ row, field, message: messageOf(fault) })),
  );
}

export function reportOf(file, t) {
  const { records, columns, dayOrder } = file;
  const added = records.filter(({ value, isThere, faults }) => value && !isThere && !faults);
  return {
    created: added.length,
    skipped: records.filter(({ isThere }) => isThere).length,
    completed: records.filter(({ addsToIt }) => addsToIt).length,
    problems: problemsIn(records, t),
    notes: notesOf(file, t),
    columns,
    dayFirst: dayOrder?.isOpen ? dayOrder.dayFirst : null,
    rows: added.slice(0, PREVIEWED_ROWS).map(({ row, value, price }) => ({ row, ...value, price })),
  };
}

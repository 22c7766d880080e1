import { useCallback, useMemo, useState } from 'react';

/**
 * The `rides` that are ticked among those `listed`, and their `ids`, which are null unless the list is
 * being selected from. Another list starts afresh, so that nothing out of sight is acted on.
 */
export default function useSelection(listName, listed) {
  const [selection, setSelection] = useState(null);
  if (selection && selection.listName !== listName) setSelection(null);
  const ids = selection?.ids ?? null;

  const tick = useCallback(
    (id) =>
      setSelection((last) => {
        const next = new Set(last?.ids);
        if (!next.delete(id)) next.add(id);
        return { listName, ids: next };
      }),
    [listName],
  );
  const select = useCallback(
    (rides) => setSelection(rides && { listName, ids: new Set(rides.map(({ id }) => id)) }),
    [listName],
  );
  const rides = useMemo(() => (ids ? listed.filter(({ id }) => ids.has(id)) : []), [ids, listed]);
  return { ids, rides, tick, select };
}

/**
 * The entries of a ride's `history` that made the copy `known` stale, up to the copy `latest`.
 * Without a known copy, they start at its booking. A member who has made `tries` saves that got no
 * answer isn't shown as many entries of their own; `hasOwnSave` says that there were some.
 */
export function editsSince(known, latest, history, { memberId, tries }) {
  const since = history.filter(({ seq }) => seq > (known?.seq ?? 0) && seq <= latest.seq);
  const isEdit = ({ changes, status, receivedAt, byMemberId }) =>
    changes || status || (receivedAt === latest.updatedAt && byMemberId === latest.updatedBy);
  const edits = since.filter(isEdit);
  const own = edits.filter(({ byMemberId }) => byMemberId === memberId).slice(0, tries);
  return { edits: edits.filter((entry) => !own.includes(entry)), hasOwnSave: own.length > 0 };
}

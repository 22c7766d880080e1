/** A page of an ordered query: `{rows, next}`, where `next` is the `after` of the page to follow. */
export async function pageOf(query, { limit, after }) {
  const rows = await query
    .limit(limit + 1)
    .offset(after)
    .execute();
  return { rows: rows.slice(0, limit), next: rows.length > limit ? String(after + limit) : null };
}

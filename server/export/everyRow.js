import { letOthersIn } from '../timeLimit.js';

const ROWS_PER_PAGE = 100;

/** Yields a query's rows in the order of a unique `column`, a page at a time, each through `rowOf`. */
export async function* everyRow(query, column, rowOf) {
  const ordered = query.orderBy(column).limit(ROWS_PER_PAGE);
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows.flatMap(rowOf);
    await letOthersIn();
    rows = await ordered.where(column, '>', rows.at(-1)[column]).execute();
  }
}

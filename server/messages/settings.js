import * as v from 'valibot';
import { LANGUAGES } from '../../locales/index.js';
import * as field from '../../rules/input/fields.js';
import { MESSAGE_KINDS } from '../../rules/messages.js';

const kinds = v.pipe(
  v.optional(field.list(field.choice(MESSAGE_KINDS), MESSAGE_KINDS.length), []),
  v.transform((chosen) => MESSAGE_KINDS.filter((kind) => chosen.includes(kind))),
);

/** The kinds of message that are on for each channel. All start off but `driverNews`, for closed apps. */
export const settingsInput = v.object({
  email: kinds,
  text: kinds,
  driverNews: v.optional(v.boolean(), true),
  language: v.optional(field.choice(LANGUAGES), 'en'),
});

export async function findSettings(db, companyId) {
  const row = await db
    .selectFrom('messageSettings')
    .select('data')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return { ...v.parse(settingsInput, {}), ...(row && JSON.parse(row.data)) };
}

export function storeSettings(db, companyId, settings) {
  const data = JSON.stringify(settings);
  return db
    .insertInto('messageSettings')
    .values({ companyId, data })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ data }))
    .execute();
}

export async function companiesUsing(db, channel) {
  const rows = await db.selectFrom('messageSettings').selectAll().execute();
  return rows
    .filter(({ data }) => JSON.parse(data)[channel].length > 0)
    .map(({ companyId }) => companyId);
}

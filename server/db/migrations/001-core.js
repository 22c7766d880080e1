import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);

// Times are UTC ISO text, flags are 0 or 1, and `data` columns are JSON.
export async function up(db, { text, keyedOnly }) {
  const { schema } = db;
  const steps = [
    schema.createTable('secrets').addColumn('name', text, key).addColumn('value', text, required),
    db
      .insertInto('secrets')
      .values({ name: 'signing', value: randomBytes(32).toString('base64url') }),

    schema
      .createTable('companies')
      .addColumn('id', text, key)
      .addColumn('epoch', text, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('data', text, required),

    schema
      .createTable('members')
      .addColumn('id', text, key)
      .addColumn('companyId', text, belongsTo('companies'))
      .addColumn('email', text, (column) => column.unique())
      .addColumn('passwordHash', text)
      .addColumn('displayName', text, required)
      .addColumn('phone', text, required)
      .addColumn('role', text, required)
      .addColumn('drives', 'integer', required)
      .addColumn('active', 'integer', required)
      .addColumn('removedAt', text)
      .addColumn('lastSignInAt', text)
      .addColumn('lastContactAt', text)
      .modifyEnd(keyedOnly),
    schema.createIndex('membersByCompany').on('members').column('companyId'),

    schema
      .createTable('signIns')
      .addColumn('id', text, key)
      .addColumn('memberId', text, belongsTo('members'))
      .addColumn('tokenHash', text, (column) => column.notNull().unique())
      .addColumn('lastUsedAt', text, required)
      .modifyEnd(keyedOnly),
    schema.createIndex('signInsByMember').on('signIns').column('memberId'),

    schema
      .createTable('links')
      .addColumn('tokenHash', text, key)
      .addColumn('memberId', text, (column) => column.references('members.id'))
      .addColumn('expiresAt', text, required),

    schema
      .createTable('reservations')
      .addColumn('companyId', text, belongsTo('companies'))
      .addColumn('id', text, required)
      .addColumn('number', 'integer', required)
      .addColumn('pickupAt', text, required)
      .addColumn('driverId', text, (column) => column.references('members.id'))
      .addColumn('status', text, required)
      .addColumn('open', 'integer', required)
      .addColumn('cancelled', 'integer', required)
      .addColumn('words', text, required)
      .addColumn('data', text, required)
      .addPrimaryKeyConstraint('reservationsKey', ['companyId', 'id']),
    schema
      .createIndex('reservationsByNumber')
      .unique()
      .on('reservations')
      .columns(['companyId', 'number']),
    schema
      .createIndex('reservationsByPickup')
      .on('reservations')
      .columns(['companyId', 'pickupAt', 'number']),
    // Partial, or SQLite would rather walk every driver's rides in the index above.
    schema
      .createIndex('reservationsByDriver')
      .on('reservations')
      .columns(['companyId', 'driverId', 'pickupAt', 'number'])
      .where('driverId', 'is not', null),
    schema
      .createIndex('reservationsOpen')
      .on('reservations')
      .columns(['companyId', 'open', 'pickupAt', 'number'])
      .where(sql.ref('open'), '=', 1),
    schema
      .createIndex('reservationsOpenByDriver')
      .on('reservations')
      .columns(['companyId', 'open', 'driverId', 'pickupAt', 'number'])
      .where(sql.ref('open'), '=', 1),
    schema
      .createIndex('reservationsCancelled')
      .on('reservations')
      .columns(['companyId', 'cancelled', 'pickupAt', 'number'])
      .where(sql.ref('cancelled'), '=', 1),

    schema
      .createTable('reservationWords')
      .addColumn('companyId', text, required)
      .addColumn('day', 'integer', required)
      .addColumn('word', text, required)
      .addColumn('number', 'integer', required)
      .addPrimaryKeyConstraint('reservationWordsKey', ['companyId', 'day', 'word', 'number'])
      .modifyEnd(keyedOnly),

    schema
      .createTable('log')
      .addColumn('companyId', text, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('reservationId', text)
      // The ride's entry before this one. An index by ride would cost each tap another page on disk.
      .addColumn('previousSeq', 'bigint')
      .addColumn('driverBefore', text)
      .addColumn('driverAfter', text)
      .addColumn('data', text, required)
      .addPrimaryKeyConstraint('logKey', ['companyId', 'seq'])
      .modifyEnd(keyedOnly),

    schema
      .createTable('outcomes')
      .addColumn('memberId', text, required)
      .addColumn('id', text, required)
      .addColumn('reservationId', text, required)
      .addColumn('refusal', text)
      // The app's ids start with their time, so the taps of one commit share a page.
      .addPrimaryKeyConstraint('outcomesKey', ['id', 'memberId'])
      .modifyEnd(keyedOnly),
  ];
  for (const step of steps) await step.execute();
}

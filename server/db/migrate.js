import { readdirSync } from 'node:fs';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

/** In order, and without the files that editors and file managers leave in any folder. */
export const migrationsAmong = (files) =>
  files.flatMap((file) => /^(\d{3}-[\w-]+)\.js$/.exec(file)?.[1] ?? []).sort();

export const MIGRATIONS = migrationsAmong(readdirSync(FOLDER));

/** `subject` is the database or backup that these migrations made. */
export function refuseIfNewer(subject, migrations) {
  if (migrations.every((name) => MIGRATIONS.includes(name))) return;
  throw new Error(`The ${subject} is from a newer release of Limo Dispatch. Upgrade to use it.`);
}

/** The names of the migrations that a database has been through, all known to this release. */
export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const names = rows.map(({ name }) => name);
  refuseIfNewer('database', names);
  return names;
}

async function loadMigrations(names, schemaWords) {
  const migrations = {};
  for (const name of names) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    migrations[name] = { up: (db) => up(db, schemaWords) };
  }
  return migrations;
}

/** Applies those of the named migrations that the database lacks, all or none. */
export async function migrate({ db, schemaWords, isInTransaction }, names = MIGRATIONS) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => loadMigrations(names, schemaWords) },
    disableTransactions: isInTransaction,
  }).migrateToLatest();
  if (error) throw error;
}

import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function loadMigrations(schemaWords) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: (db) => up(db, schemaWords) };
  }
  return migrations;
}

export async function migrate({ db, schemaWords }) {
  const provider = { getMigrations: () => loadMigrations(schemaWords) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

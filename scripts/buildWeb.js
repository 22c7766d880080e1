// Builds the web app into web/, unless that was built from these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT, run } from './run.js';

const OUTPUT = join(ROOT, 'web');
const STAMP = join(OUTPUT, '.built-from');
const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios)$/;
const ENCODINGS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const filesIn = (folder, isSkipped = () => false) =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return [path];
    return isSkipped(entry.name) ? [] : filesIn(path, isSkipped);
  });

function fingerprint() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const sources = ['app', 'rules', 'locales', 'scripts'].flatMap((folder) =>
    filesIn(join(ROOT, folder), (name) => NOT_SOURCE.test(name)),
  );
  for (const file of [...sources, join(ROOT, 'package-lock.json')])
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function precompress(file) {
  const bytes = readFileSync(file);
  for (const [ending, compress] of Object.entries(ENCODINGS))
    await writeFile(`${file}.${ending}`, await compress(bytes));
}

const sources = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the web app. The first time, this can take a minute or two.');
  run('npx expo export --platform web --output-dir ../web', { cwd: join(ROOT, 'app') });
  await Promise.all(
    filesIn(OUTPUT)
      .filter((file) => /\.(js|html|ttf)$/.test(file))
      .map(precompress),
  );
  writeFileSync(STAMP, sources);
}

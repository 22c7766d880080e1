// Installs the product outside the checkout, as a host would. The git install takes the last commit.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { caller, setUpFirm } from '../testing/firm.js';
import { spawnServer } from '../testing/serverProcess.js';
import { openLive } from '../testing/socket.js';
import { QUIET_TOOLS, ROOT } from './run.js';

// Where better-sqlite3 has to be compiled, optimising it would take most of the time.
const env = { ...process.env, ...QUIET_TOOLS, CFLAGS: '-O0', CXXFLAGS: '-O0', DATABASE_URL: '' };

const outside = await mkdtemp(join(tmpdir(), 'limo-dispatch-package-'));
after(() => rm(outside, { recursive: true, force: true }));

const run = (program, ...args) => promisify(execFile)(program, args, { cwd: outside, env });

const manual = await readFile(join(ROOT, 'docs/hosting.md'), 'utf8');

/** Installs with the options that the manual gives before `sourceInManual`. */
async function installAsDocumented(sourceInManual, source) {
  const [, options] = new RegExp(`^npm install (.*) ${sourceInManual.source}`, 'm').exec(manual);
  const prefix = await mkdtemp(join(outside, 'prefix-'));
  await run('npm', 'install', ...options.split(' '), '--prefix', prefix, source);
  return prefix;
}

async function assertServesWebApp(url) {
  const visitor = caller(url);
  assert.match(await visitor.get('/'), /<script src="\/app\//);
  // The service worker names every file that the app needs.
  const worker = await visitor.get('/app/service-worker.js');
  const files = worker.match(/(?<=\burl:"|officeScript = ")[^"]+/g);
  assert.ok(files.some((file) => file.endsWith('.ttf')));
  for (const file of files) await visitor.get(`/app/${file}`);
}

async function assertDispatches({ url, setupToken }) {
  const { operator, hire } = await setUpFirm(url, setupToken);
  const sam = await hire('driver', 'Sam Whitaker');
  const { places } = await operator.get('/places/suggest?q=jfk');
  const ride = await operator.book({ pickup: places[0], driverId: sam.id });
  const board = await openLive(operator);
  await sam.setStatus(ride, 'on_the_way');
  assert.equal((await board.next()).reservations[0].status, 'on_the_way');
}

async function assertWholeProduct(t, prefix) {
  const command = join(prefix, 'bin/limo-dispatch');
  const paths = await readdir(prefix, { recursive: true });
  assert.deepEqual(
    paths.filter((path) => /node_modules\/(expo|react|react-native)$/.test(path)),
    [],
  );

  const dataDirectory = join(prefix, 'data');
  const server = await spawnServer(command, { dataDirectory });
  t.after(() => server.stop('SIGKILL'));
  await assertServesWebApp(server.url);
  await assertDispatches(server);
  await run(command, 'backup', join(prefix, 'firm.backup'), '--data', dataDirectory);
  assert.deepEqual(await server.stop('SIGINT'), [0, null]);
}

test('installed from npm pack, limo-dispatch runs the whole product', async (t) => {
  const { stdout } = await run('npm', 'pack', ROOT);
  const tarball = join(outside, stdout.trim().split('\n').at(-1));
  await assertWholeProduct(t, await installAsDocumented(/\S+\.tgz/, tarball));
});

test('installed from a git URL, limo-dispatch runs the whole product', async (t) => {
  const url = `git+${pathToFileURL(ROOT)}`;
  await assertWholeProduct(t, await installAsDocumented(/git\+URL/, url));
});

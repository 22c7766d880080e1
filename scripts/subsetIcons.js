// The icon font and its table of names are 500 kB for 7,000 icons, of which the app draws about 150.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(new URL('../app/', import.meta.url));
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const MODULE = `import createIconSet from '@expo/vector-icons/createIconSet';
export default createIconSet(require('./glyphs.json'), 'material-community', require('./icons.ttf'));
`;

/** Writes an icon set of every icon whose name is quoted in `sources`. Resolves with its module. */
export async function subsetIcons(sources, folder) {
  const quoted = new Set(
    sources.flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    ),
  );
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`)).filter(
    ([name]) => quoted.has(name),
  );
  const font = await subsetFont(
    readFileSync(require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
  );

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'icons.ttf'), font);
  writeFileSync(join(folder, 'glyphs.json'), JSON.stringify(Object.fromEntries(glyphs)));
  writeFileSync(join(folder, 'index.js'), MODULE);
  return join(folder, 'index.js');
}

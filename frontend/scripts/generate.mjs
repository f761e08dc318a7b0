// Writes what the web build derives from the source into generated/. Metro's configuration runs this.
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ROOT = path.join(import.meta.dirname, '..');
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function sourcesIn(folder) {
  return readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .sort();
}

/** In one step, since another build may be reading it. */
function write(name, content) {
  const file = path.join(ROOT, 'generated', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.${process.pid}`, content);
  renameSync(`${file}.${process.pid}`, file);
}

const routes = sourcesIn('app').filter((file) => !file.startsWith('+native-intent'));
write('routes.json', JSON.stringify(routes.map((file) => `./${file.replaceAll(path.sep, '/')}`)));

// The whole icon font is 197 kB. This one has each icon whose name, or its filled twin's, is quoted in the source.
const quoted = new Set(
  ['app', 'components'].flatMap((folder) =>
    sourcesIn(folder).flatMap((file) => readFileSync(path.join(ROOT, folder, file), 'utf8').split(/['"]/)),
  ),
);
const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(
  ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
);
const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
write('icons.ttf', await subsetFont(font, String.fromCodePoint(...glyphs.map(([, code]) => code))));
write(
  'icons.js',
  `import createIconSet from '@expo/vector-icons/createIconSet';
export default createIconSet(${JSON.stringify(Object.fromEntries(glyphs))}, 'ionicons', require('./icons.ttf'));`,
);

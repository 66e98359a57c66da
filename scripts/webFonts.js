const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');

const ROOT = join(__dirname, '..');
const SUBSETS = join(ROOT, 'assets/subsets');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER = ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'].map(
  (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

/** Latin with its accents and Vietnamese, punctuation and currencies. Other scripts get the system's font. */
const RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x259, 0x259],
  [0x1e9e, 0x1ef9],
  [0x2000, 0x206f],
  [0x20a0, 0x20c0],
];

const subsetOf = (font) => join(SUBSETS, `${basename(font, '.ttf')}.woff2`);

/** The subset to bundle in place of a font. Only `npm run build:web` takes them, as only it makes them afresh. */
const webFontFor = (file) =>
  process.env.npm_lifecycle_event === 'build:web' && existsSync(subsetOf(file)) ? subsetOf(file) : null;

function appSource() {
  const files = ['app', 'src']
    .map((folder) => join(ROOT, folder))
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)));
  return files
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
}

/** Each font with the characters to keep: any that the source has, and any icon that it names, or its outline. */
function wanted(source) {
  const letters = RANGES.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, at) => from + at));
  const text = [...new Set(String.fromCodePoint(...letters) + source)].sort().join('');
  const words = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const icons = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')))
    .map(([, code]) => String.fromCodePoint(code));
  return [...INTER.map((font) => [font, text]), [`${ICONS}/Fonts/Ionicons.ttf`, icons.join('')]];
}

async function makeSubsets() {
  const subsetFont = require('subset-font');
  mkdirSync(SUBSETS, { recursive: true });
  for (const [font, text] of wanted(appSource())) {
    const subset = await subsetFont(readFileSync(require.resolve(font)), text, { targetFormat: 'woff2' });
    writeFileSync(subsetOf(font), subset);
  }
}

if (require.main === module) void makeSubsets();

module.exports = { wanted, webFontFor };

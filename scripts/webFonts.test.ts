import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { expect, test } from 'vitest';

import { wanted } from './webFonts';

const kept = (source, font) => [...wanted(source).find(([file]) => file.includes(font))[1]];

test('text keeps the letters of Latin-script titles, the spaces in numbers and any sign in the source', () => {
  const needed = 'Zażółć Ärger Çağrı İş Țară Việt Ưu œ ß 0123456789 €£¥₹ \u00a0\u202f’–…' + '≈→';
  expect(kept("const hint = '≈ 5 → 6';", 'Inter_400')).toEqual(expect.arrayContaining([...needed]));
});

test('icons keep those that the source names, with their outlines, and no other', () => {
  const icons = kept(`<Icon name="cube" />; const tab = 'time-outline';`, 'Ionicons');
  expect(icons.sort()).toEqual(
    ['cube', 'cube-outline', 'time-outline'].map((name) => String.fromCodePoint(glyphs[name])).sort(),
  );
});

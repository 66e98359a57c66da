import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { GERMAN, SEEDED, US } from '../testing/solving';
import { createFormat } from './format';
import { parseNumber } from './parse';
import { separatorsFor } from './separators';

const inBoth = (text, kind = 'money') =>
  [US, GERMAN].map(({ separators }) => parseNumber(text, separators, kind));

test.each([
  ['95,000', 95_000, 95],
  ['95.000', 95, 95_000],
])('%s is %d in en-US and %d in de-DE', (text, american, german) => {
  expect(inBoth(text)).toEqual([american, german]);
});

test.each([
  [1.5, ['1,5', '1.5', '1,50', '$1.50', '1,50 €', ' 1.5 ', '+1.5', 'US$ 1.50', '1,50\u00a0EUR']],
  [1234.5, ['1,234.5', '1.234,5', '1 234,5', '1\u00a0234.5', '1\u202f234,5', '1\u2009234,5', '1\u3000234.5']],
  [1234.5, ["1'234.5", '1’234,5', '١٬٢٣٤٫٥', '۱۲۳۴٫۵', '１，２３４．５']],
  [0.5, ['0,500', '0.500', '.5', ',5']],
  [100_000, ['1,00,000', '100 000', '१,००,०००']],
  [1_234_567, ['1,234,567', '1.234.567', '12,34,567']],
  [1234.567, ['1234,567', '1234.567']],
  [-0.549, ['-0.549', '−0,549', '\u200e−0.549', '-$0.549']],
  [12, ['12.', '12,', '012']],
  [0, ['0', '-0', '−0,00']],
])('%d is read from %j in both', (value, texts) => {
  for (const text of texts) expect(inBoth(text), text).toEqual([value, value]);
});

test.each([
  ['notANumber', ['1e3', '0x10', 'abc', 'Infinity', 'NaN', '1-2', '--1', '1_000', '5%']],
  ['misplacedMark', ['1.2.3', '1,2,3', '12 34', '1,23.5', '1.5 0', '0,123,456']],
  ['tooManyDigits', ['0.123456789', '12345678.12345678', '1'.repeat(65)]],
])('%s is the message for %j', (code, texts) => {
  for (const text of texts) expect(inBoth(text), text).toEqual([code, code]);
});

test('a percent field takes its sign and no currency', () => {
  expect(['5%', '5 %', '%5', '$5'].map((text) => inBoth(text, 'percent')[0])).toEqual([
    5,
    5,
    5,
    'notANumber',
  ]);
});

test('the start of a number is blank, not zero', () => {
  for (const text of ['', '  ', '-', '−', '.', ',', '-.', '- .', '$'])
    expect(inBoth(text), text).toEqual([null, null]);
});

test('15 digits and 8 decimals are read exactly, and trailing zeros do not count', () => {
  expect(inBoth('1234567.12345678').map(String)).toEqual(['1234567.12345678', '1234567.12345678']);
  expect(inBoth('1.5000000000000000')).toEqual([1.5, 1.5]);
});

test('a foreign mark that could be grouping is not guessed at', () => {
  const [french, swiss] = [separatorsFor(',', '\u202f'), separatorsFor('.', '’')];
  expect(parseNumber('95.000', french, 'money')).toBe('ambiguousMark');
  expect(parseNumber('95,000', swiss, 'money')).toBe('ambiguousMark');
  expect(parseNumber('95.5', french, 'money')).toBe(95.5);
});

test('missing or unusable device marks fall back to the usual pair', () => {
  expect([separatorsFor(null, null), separatorsFor('٫', '٬'), separatorsFor(',', ',')]).toEqual([
    US.separators,
    US.separators,
    GERMAN.separators,
  ]);
});

const LOCALES =
  'en-US en-GB en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-ES es-MX it-IT pt-BR pt-PT nl-NL sv-SE nb-NO fi-FI pl-PL ru-RU tr-TR he-IL ar-EG fa-IR hi-IN bn-BD ja-JP zh-CN ko-KR';

describe.each(LOCALES.split(' '))('%s', (locale) => {
  const system = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
  const mark = (type) => system.formatToParts(1_234_567.5).find((part) => part.type === type).value;
  const separators = separatorsFor(mark('decimal'), mark('group'));
  const format = createFormat(separators);
  const values = fc
    .tuple(fc.integer({ min: -2e9, max: 2e9 }), fc.integer({ min: 0, max: 4 }))
    .map(([digits, places]) => Number(`${digits}e-${places}`));

  test('a number that the app or the system formats parses back', () => {
    fc.assert(
      fc.property(values, (value) => {
        for (const text of [format.number(value), format.exact(value), system.format(value)])
          expect(parseNumber(text, separators, 'money'), text).toBe(value);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });

  test('bare digits read as they do with a space after them', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,15}(\.\d{1,3})?$/), (text) => {
        expect(parseNumber(text, separators, 'money'), text).toBe(
          parseNumber(`${text} `, separators, 'money'),
        );
      }),
      { ...SEEDED, numRuns: 300 },
    );
  });
});

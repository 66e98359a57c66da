import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import { csvFile } from './csvTable';

const US = { decimal: '.', group: ',' } as const;
const GERMAN = { decimal: ',', group: '.' } as const;

test('text that another delimiter would split is quoted, and a number never is', () => {
  const rows = [
    ['x;=1+1;y', -1.5],
    ['x,=1+1,y', null],
    ['x\t=1', 2],
  ];
  expect(csvFile(['title', 'cash'], rows, US)).toBe(
    '\ufefftitle,cash\r\n"x;=1+1;y",-1.5\r\n"x,=1+1,y",\r\n"x\t=1",2\r\n',
  );
  expect(csvFile(['title', 'cash'], rows, GERMAN)).toBe(
    '\ufefftitle;cash\r\n"x;=1+1;y";-1,5\r\n"x,=1+1,y";\r\n"x\t=1";2\r\n',
  );
});

test('any table of text comes back whole', () => {
  const text = fc.string({ unit: fc.constantFrom('"', ',', ';', '|', '\t', '\r\n', '€', '=', ' ') });
  const row = fc.tuple(text, text).map((cells) => cells.map((cell) => `T${cell}`));
  fc.assert(
    fc.property(fc.array(row), fc.boolean(), (rows, german) => {
      const options = { delimiter: german ? ';' : ',', newline: '\r\n', skipEmptyLines: true } as const;
      expect(parse(csvFile(['a', 'b'], rows, german ? GERMAN : US), options).data).toEqual([
        ['a', 'b'],
        ...rows,
      ]);
    }),
    { seed: 11 },
  );
});

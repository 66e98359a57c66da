import { expect, test } from 'vitest';

import { placingAfter } from './stillField';

test.each([
  ['a notice comes', 60, { offset: 100, above: 0 }, 900, { offset: 160, above: 0, below: 0 }],
  ['a notice goes', -60, { offset: 100, above: 0 }, 900, { offset: 40, above: 0, below: 0 }],
  ['it goes near the top', -60, { offset: 20, above: 0 }, 900, { offset: 0, above: 40, below: 0 }],
  ['it comes back', 60, { offset: 0, above: 40 }, 900, { offset: 20, above: 0, below: 0 }],
  ['it comes on a short page', 60, { offset: 0, above: 0 }, -200, { offset: 60, above: 0, below: 260 }],
  ['a chart goes from the end', 0, { offset: 900, above: 0 }, 700, { offset: 900, above: 0, below: 200 }],
])('the field stays when %s', (_, shift, before, range, placing) => {
  expect(placingAfter(shift, before, range)).toEqual(placing);
});

import { expect, test } from 'vitest';

import { termNote } from './term';

test.each([
  [30, null, null],
  [30, '2027-02-05', null],
  [1, '2027-01-06', null],
  [37, '2027-02-05', { text: 'The days are counted from 30 Dec 2026.', canRecount: true }],
  [30, '2027-01-05', { text: 'This expiry has passed.', canRecount: false }],
])('on 6 January, %d days to %s', (days, expiry, note) => {
  expect(termNote({ days, expiry }, '2027-01-06')).toEqual(note);
});

import { expect, test } from 'vitest';

import { US } from '../testing/solving';
import { editFormatted } from './edit';

const withCaret = (marked) => ({ text: marked.replace('|', ''), caret: marked.indexOf('|') });

test.each([
  ['95,000', '95,00|', '9500|'],
  ['95,000', '95,|00', '95|00'],
  ['95,000', '9|,000', '9|000'],
  ['95,000', '1|95,000', '1|95000'],
  ['95,000', '95,0|', '950|'],
  ['95,000', '95,00000|', '9500000|'],
  ['95,000', '95,000.|', '95000.|'],
  ['100,000', '1500|,000', '1500|000'],
  ['1,234.50', '1,2|4.50', '12|4.50'],
  ['95,000', '1,5|', '1,5|'],
  ['1,000', '1,5|', '1,5|'],
  ['1,500', '0,500|', '0,500|'],
  ['1', '1,|', '1,|'],
])('editing the formatted %s to %s gives %s', (formatted, edited, kept) => {
  expect(editFormatted(formatted, withCaret(edited), US.separators)).toEqual(withCaret(kept));
});

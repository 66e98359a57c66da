import { expect, test } from 'vitest';

import { mailtoUrl } from './letter';

test('a message stays text in a mail link', () => {
  expect(mailtoUrl('help@example.com', { subject: 'A bug', body: '1+1 &bcc=x\n5% €' })).toBe(
    'mailto:help@example.com?subject=A%20bug&body=1%2B1%20%26bcc%3Dx%0D%0A5%25%20%E2%82%AC',
  );
});

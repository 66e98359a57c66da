import { mailtoUrl, type Letter, type MailOutcome } from '@/logic/export/letter';

/** A link of our own, because the composer's web version writes a plus for each space. */
export async function composeMail(address: string, letter: Letter): Promise<MailOutcome> {
  Object.assign(document.createElement('a'), { href: mailtoUrl(address, letter) }).click();
  return 'opened';
}

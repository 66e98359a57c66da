export interface Letter {
  subject: string;
  body: string;
}

/** 'opened' is all that Android and browsers tell. */
export type MailOutcome = 'sent' | 'opened' | 'cancelled' | 'noMailApp';

/** RFC 6068: a space is %20, never a plus, and a line ends in CR LF. */
export function mailtoUrl(address: string, { subject, body }: Letter): string {
  const encode = (text: string) => encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
  return `mailto:${encode(address).replace('%40', '@')}?subject=${encode(subject)}&body=${encode(body)}`;
}

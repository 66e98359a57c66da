import { format as formatDate } from 'date-fns/format';

import type { Format } from '@/logic/numbers/format';

import { bytesText } from './bytes';
import { counted } from './counts';
import type { Question } from './question';

export const YOUR_DATA = {
  title: 'Your data',
  promise:
    'There is no account and no server copy. Your history is on this device only, so removing the app removes the history. In a browser, so does clearing the site’s data.',
  stored: 'Stored on this device',
  notCounted: 'Storage could not be read just now.',
  network: 'What leaves this device',
  networkNote:
    'These are the only two requests that the app can make. They carry no amounts, identifier or cookie. Like any server, ours sees the address that they come from.',
  stayOffline: 'Stay offline',
  stayOfflineHint: 'Stops both requests. Prices and rates come from earlier lookups, or from you.',
  sent: 'Requests since launch',
  noneSent: 'None',
  erase: 'Erase everything',
  erased: 'Everything was erased',
  notErased: 'Not everything was erased. Try again.',
};

export const POSSIBLE_REQUESTS = [
  {
    title: 'A share price, by its symbol',
    detail: 'GET /quote?symbol=… when you pick a ticker or refresh prices',
  },
  { title: 'SOFR or €STR, by its name', detail: 'GET /rate?name=… on the Box tab' },
];

export const HOLDING_NAMES = {
  records: 'Saved calculations',
  drafts: 'Drafts',
  lookups: 'Prices and rates',
  settings: 'Settings',
};

export const ERASE: Question = {
  title: 'Erase everything?',
  message:
    'History, drafts, looked-up prices and settings are deleted from this device, with no undo. Your backup files are not touched, and a purchase and Stay offline are left as they are.',
  confirm: 'Erase everything',
  destructive: true,
};

export function holdingText(
  holding: { group: string; count: number; bytes: number },
  format: Format,
): string {
  const { group, count, bytes } = holding;
  if (count === 0) return 'None';
  const size = bytesText(bytes, format);
  return group === 'settings' ? size : `${counted(count, 'item', format)} · ${size}`;
}

export const requestLine = ({ url, at }: { url: string; at: string }) => ({
  title: `GET ${url}`,
  detail: formatDate(new Date(at), 'd MMM, HH:mm:ss'),
});

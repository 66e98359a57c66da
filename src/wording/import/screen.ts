import { newAccount } from '@/logic/import/accounts';
import type { Choice } from '@/logic/import/changes';
import type { Offer, Standing, Warning } from '@/logic/import/offer';
import type { Plan } from '@/logic/import/plan';
import type { Format } from '@/logic/numbers/format';
import { MAX_ENTRIES } from '@/logic/wheel/inputs';

import { counted } from '../counts';
import { writtenDate } from '../dates';

export const IMPORT = {
  title: 'Import',
  invitation: 'From your broker’s file',
  promise:
    'Choose a CSV of your account’s activity, and see each wheel before anything is saved. The file is read on this device, and only its trades are kept.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  where: 'Where to get the file',
  whereNote:
    'Start the dates before your first trade, so that every share has its cost. A later file adds only what is new.',
  template: 'Get a template',
  templateHint: 'The columns of Export trades, with an example to overwrite',
  templateFailed: 'The template could not be shared.',
  reading: 'Reading the file',
  saving: 'Saving the wheels',
  tickers: 'Tickers',
  cash: 'Cash',
  all: 'Tick all',
  none: 'Untick all',
  nothingOffered: 'This file has no put or call sold on a stock or a fund, so it holds no wheel.',
  someUnreadable: 'Some rows could not be read. They are listed under “Left out”, below.',
  nothingNew: 'Everything in this file has been imported already.',
  notRead: 'The file could not be read, or your wheels could not be opened. Nothing was changed. Try again.',
  notSaved:
    'The import could not be saved, and your wheels are as they were. If this device is full, make room and try again.',
  undo: 'Undo the last import',
  undone: 'Import undone',
  changedSince: 'The import cannot be undone, since one of its wheels has been changed. Nothing was changed.',
  notUndone: 'The import could not be undone. Nothing was changed. Try again.',
  rivals: 'Which to keep',
  account: 'Which account is this file from?',
};

export const RIVAL_CHOICES: { value: Choice; label: string }[] = [
  { value: 'skip', label: 'Mine' },
  { value: 'replace', label: 'The file’s' },
  { value: 'both', label: 'Both' },
];

const FEW = 3;
const firstFew = (names: readonly string[]) =>
  names.slice(0, FEW).join(', ') + (names.length > FEW ? ` and ${names.length - FEW} more` : '');

export const moreText = (count: number, format: Format): string => `Show more (${format.number(count)} left)`;

export function fileText({ reader, first, last }: Plan): string {
  const span = first && last ? `${writtenDate(first)} to ${writtenDate(last)}` : null;
  return [reader.name, span].filter(Boolean).join(' · ');
}

export function accountChoice({ accounts, account }: Plan) {
  const chosen = accounts.find(({ number }) => number === account);
  return {
    options: [
      ...accounts.map(({ number }) => ({ value: String(number), label: `Account ${number}` })),
      { value: String(newAccount(accounts)), label: 'Another' },
    ],
    note: chosen?.last
      ? `The file adds to the wheels of ${firstFew(chosen.tickers)}, imported up to ${writtenDate(chosen.last)}.`
      : 'Its trades all count as new, and make wheels of their own.',
  };
}

export const confirmLabel = (tickers: number, format: Format): string =>
  tickers === 0 ? 'Nothing to import' : `Import ${counted(tickers, 'ticker', format)}`;

export const importedText = (wheels: number, format: Format): string =>
  `Imported into ${counted(wheels, 'wheel', format)}`;

function warningText(warning: Warning, format: Format): string {
  const count = (noun: string) => counted(warning.count, noun, format);
  switch (warning.kind) {
    case 'tooLong':
      return `Cannot be imported: a wheel holds at most ${format.number(MAX_ENTRIES)} entries. Export fewer years.`;
    case 'unreadable':
      return `${count('row')} could not be read, so these figures are incomplete.`;
    case 'spreads':
      return 'Traded only as spreads.';
    case 'heldBefore':
      return `${warning.count ? `At least ${count('share')} ${warning.count === 1 ? 'was' : 'were'}` : 'Shares were'} held before this file. Their wheel shows no figures until you type what they cost.`;
    case 'transferred':
      return 'Shares came or went without a price. The wheel asks for it.';
    case 'openedBefore':
      return `${count('option')} opened before this file: the premium is missing until you type it.`;
    case 'assumed':
      return `No share row for ${count('assignment')}: the shares are taken to have moved at the strike.`;
    case 'event':
      return 'A merger, a short sale or an adjusted option cannot be modelled, so its wheel shows no breakeven or profit.';
    case 'matched':
      return `The file’s figures take the place of ${count('step')} that you entered.`;
    case 'unmatched':
      return `${count('step')} that you entered in these dates ${warning.count === 1 ? 'is' : 'are'} not in the file, and will count as well.`;
  }
}

function news({ newRows, knownRows, wheels }: Offer, format: Format): string {
  if (newRows === 0) return 'Nothing new';
  const added = wheels.filter(({ record }) => !record).length;
  if (added === wheels.length)
    return `New: ${counted(added, 'wheel', format)} from ${counted(newRows, 'row', format)}`;
  const parts = [
    counted(newRows, 'new row', format),
    added > 0 && counted(added, 'new wheel', format),
    knownRows > 0 && `${format.number(knownRows)} already imported`,
  ];
  return `${counted(wheels.length, 'wheel', format)}: ${parts.filter(Boolean).join(', ')}`;
}

const UNCOVERED =
  'Its call has no shares in this file. Import an earlier file too, or type their cost basis in the wheel.';
const CLASH = 'These trades do not fit an entry that you changed. The wheel will show which.';

function standingText({ breakeven, closed, shares }: Standing, format: Format) {
  if (!breakeven)
    return { value: closed ? 'Closed' : format.money(null), label: closed ? null : 'Breakeven' };
  return {
    value: breakeven.gt(0) ? format.money(breakeven) : 'Recovered',
    label: shares ? 'Breakeven' : 'If assigned',
  };
}

export function offerText(offer: Offer, format: Format) {
  const { ticker, rivals, cash } = offer;
  const standing = offer.standing();
  const shares = standing.shares === null ? 'Shares unknown' : counted(standing.shares, 'share', format);
  const titles = firstFew(rivals.map(({ title }) => `“${title}”`));
  return {
    title: ticker || 'No ticker',
    news: news(offer, format),
    shares,
    cash: format.change(cash),
    ...standingText(standing, format),
    warnings: [
      ...offer.warnings.map((warning) => warningText(warning, format)),
      ...(standing.uncovered ? [UNCOVERED] : []),
      ...(standing.clashes ? [CLASH] : []),
    ],
    question: `You already have ${titles}. Which do you keep? Keeping only the file’s deletes yours. Keep both only if they are different trades.`,
  };
}

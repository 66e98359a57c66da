// No account number is kept, so a source's accounts are numbered here and told apart by their trades.
import type { CalendarDate } from '../dates/calendarDate';
import { contractKey, grouped, spanOf, type Fill } from './fill';
import { notYetTaken, type Taken } from './taken';

export interface Account {
  number: number;
  tickers: string[];
  last: CalendarDate | null;
  fills: Fill[];
}

export const accountsOf = (wheels: readonly Taken[]): Account[] =>
  [...grouped(wheels, ({ account }) => String(account)).values()]
    .map((own) => {
      const fills = own.flatMap((taken) => taken.fills);
      const tickers = [...new Set(own.map(({ ticker }) => ticker))].sort();
      return { number: own[0]!.account, tickers, last: spanOf(fills).last, fills };
    })
    .sort((a, b) => a.number - b.number);

export const newAccount = (accounts: readonly Account[]): number =>
  (accounts[accounts.length - 1]?.number ?? 0) + 1;

/** An account's own file has every option that it opened in the file's dates. */
function lacksOpenings(file: readonly Fill[], stored: readonly Fill[]): boolean {
  // Assignments and corrections can be dated before the file's first day, so they show nothing of its dates.
  const corrected = new Set(file.filter(({ note }) => note === 'cancel').map(({ date }) => date));
  const trades = file.filter(({ action }) => action === 'open' || action === 'close');
  const { first, last } = spanOf(trades.filter(({ date }) => !corrected.has(date)));
  if (!first || !last) return false;
  // An export can be narrowed to one symbol.
  const only = file.every(({ ticker }) => ticker === file[0]!.ticker) ? file[0]!.ticker : null;
  const due = stored.filter(
    ({ action, date, ticker }) =>
      action === 'open' && date! >= first && date! <= last && ticker === (only ?? ticker),
  );
  const lacking = notYetTaken(due, trades);
  // A file can start or end in the middle of a day.
  return lacking.some(({ date }) => lacking.length === due.length || (date !== first && date !== last));
}

/** A spreadsheet in which a row was changed or a wheel renamed lacks the rows as they were. */
function lacksRows(file: readonly Fill[], stored: readonly Fill[]): boolean {
  const { first, last } = spanOf(file);
  const lacking = notYetTaken(stored, file);
  const overlaps = lacking.length < stored.length;
  return lacking.some(({ date }) => !date || !first || (date >= first && (overlaps || date <= last!)));
}

/** The account that could have written the file and knows most of its contracts, or else a new one. */
export function likeliestAccount(
  file: readonly Fill[],
  accounts: readonly Account[],
  asWritten: boolean,
): number {
  const keyOf = ({ ticker, option }: Fill) => `${ticker} ${contractKey(option)}`;
  const [likeliest] = accounts
    .filter(({ fills }) => !(asWritten ? lacksRows : lacksOpenings)(file, fills))
    .map(({ number, fills }) => {
      const known = new Set(fills.map(keyOf));
      return { number, shared: file.filter((fill) => known.has(keyOf(fill))).length };
    })
    .sort((a, b) => b.shared - a.shared);
  return likeliest?.number ?? newAccount(accounts);
}

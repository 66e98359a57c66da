import type { OtherFile } from '../refusal';

const BY_START: [OtherFile, RegExp][] = [
  ['pdf', /^%PDF/],
  // A zip, as .xlsx, .ods and .numbers are, or the older .xls.
  ['workbook', /^PK\x03\x04|^\ufffd+\x11/],
  ['utf16', /^\ufffd{0,2}\0?(?:[^\0]\0){3}/],
  ['json', /^\s*[[{]\s*["{]/],
  ['markup', /^\s*(?:<[?!a-z]|OFXHEADER)/i],
];

/** Each pattern meets the file's first rows, in small letters and with a comma between cells. */
const BY_WORDS: [OtherFile, RegExp][] = [
  ['thinkorswim', /account statement for|^account trade history/m],
  ['etrade', /^activity\/trade date,transaction date|^transactiondate,transactiontype,securitytype/m],
  ['webull', /^name,symbol,side,status,filled/m],
  ['vanguard', /^account number,(?:trade date,settlement date|investment name)/m],
  ['oldTastytrade', /^date\/time,transaction code/m],
  ['ibkrHistory', /^transaction history,header/m],
  ['ibkrTranslated', /^(?!trades,)[^,\n]+,header,datadiscriminator,(?!asset category)/m],
  ['ownHistory', /^id,.*\bkind,.*\bstrategy\b/m],
  ['gains', /realized gain\/loss|date acquired,date sold|closed date,opened date/],
  [
    'positions',
    /^positions for|symbol,.*(?:market value|mkt val|current value|positionvalue|net liq|,mark,)/m,
  ],
];

/** Names a file that is no text table at all. */
export const otherFormat = (text: string): OtherFile | undefined =>
  BY_START.find(([, start]) => start.test(text.slice(0, 64)))?.[0];

/** Names a table that holds no activity that the app reads. */
export function otherTable(rows: readonly string[][]): OtherFile | undefined {
  const text = rows.map((cells) => cells.map((cell) => cell.trim().slice(0, 60)).join(',')).join('\n');
  return BY_WORDS.find(([, words]) => words.test(text.toLowerCase()))?.[0];
}

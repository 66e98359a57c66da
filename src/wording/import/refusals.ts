import { MAX_FILE_MB, type OtherFile, type Refusal } from '@/logic/import/refusal';

const USE_TEMPLATE = 'You can copy its trades into the columns of Export trades, and import that.';
const AS_CSV = 'Download your account’s activity as a CSV file.';

const OTHER_FILES: Record<OtherFile, string> = {
  pdf: `This is a PDF. ${AS_CSV}`,
  workbook:
    'This is a workbook or a zip archive. Open it and save the sheet as CSV, or download the CSV from your broker.',
  json: `This is a JSON file. ${AS_CSV} A backup of this app is restored in Settings, under Your data.`,
  markup: `This is an XML, HTML or OFX file. ${AS_CSV}`,
  utf16: 'This file is saved as Unicode (UTF-16) text. Save it again as CSV UTF-8.',
  positions: `This is a positions report: it lists what you hold, not your trades. ${AS_CSV}`,
  gains: `This is a report of gains and losses, which lacks open trades and dividends. ${AS_CSV}`,
  thinkorswim:
    'This is a thinkorswim statement, which is not read. Export the same account from Transaction History on schwab.com.',
  etrade: `This is an E*TRADE export, which is not read yet. ${USE_TEMPLATE}`,
  webull: `This is a list of Webull orders, which has no expiries, assignments or amounts. ${USE_TEMPLATE}`,
  vanguard: `This is a Vanguard export, which is not read yet. ${USE_TEMPLATE}`,
  oldTastytrade: 'This is tastytrade’s layout from before February 2024. Export the same years again.',
  ibkrHistory:
    'This is Interactive Brokers’ Transaction History, which does not tell openings from closings. Download an Activity Statement as CSV.',
  ibkrTranslated:
    'This Interactive Brokers statement is not in English. Download it again with English as its language.',
  ownHistory:
    'This is the CSV of History, which holds results and no trades. Use Export trades in My wheels, or restore a backup.',
};

const MOST_SHOWN = 40;

export const cellText = ({ column, value }: { column: string; value: string }): string =>
  value
    ? `${column} is “${value.length > MOST_SHOWN ? `${value.slice(0, MOST_SHOWN)}…` : value}”`
    : `${column} is empty`;

function cause(refusal: Refusal): string {
  switch (refusal.cause) {
    case 'empty':
      return 'This file is empty. Download it again.';
    case 'tooLarge':
      return `This file is too large: the limit is ${MAX_FILE_MB} MB. Export fewer years at a time; each file adds to the same wheels.`;
    case 'notOpened':
      return 'The file could not be opened. Save it to this device, then choose it again.';
    case 'unknown':
      return `These columns are not those of Schwab, Fidelity, Interactive Brokers, tastytrade, Robinhood or Export trades. If the file is another broker’s, copy its trades into the columns of Export trades.`;
    case 'noRows':
      return `This ${refusal.broker} file has no trades in it. Export a longer stretch of dates, with its trades.`;
    case 'missingColumn':
      return `This ${refusal.broker} file lacks the column “${refusal.column}”. Export it again with all its columns.`;
    case 'currency':
      return `This file’s trades are in ${refusal.currency}. The only currency that is read is the US dollar.`;
    case 'openQuote':
      return `A quotation mark on line ${refusal.line} is never closed, so the rows after it cannot be told apart. Download the file again.`;
    case 'ambiguousDate':
      return `On line ${refusal.line}, ${cellText(refusal)}. That date is ambiguous: the day or the month could be first. Use the file as it was downloaded, or write its dates as 2026-01-31.`;
    case 'ambiguousNumber':
      return `On line ${refusal.line}, ${cellText(refusal)}. That number is ambiguous: its mark could part thousands or decimals. Use the file as it was downloaded, or save it without thousands marks.`;
    default:
      return OTHER_FILES[refusal.cause];
  }
}

export const refusalText = (refusal: Refusal): string => `${cause(refusal)} Nothing was changed.`;

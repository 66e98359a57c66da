export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

export type OtherFile =
  | 'pdf'
  | 'workbook'
  | 'json'
  | 'markup'
  | 'utf16'
  | 'positions'
  | 'gains'
  | 'thinkorswim'
  | 'etrade'
  | 'webull'
  | 'vanguard'
  | 'oldTastytrade'
  | 'ibkrHistory'
  | 'ibkrTranslated'
  | 'ownHistory';

export type Refusal =
  | { cause: OtherFile | 'empty' | 'tooLarge' | 'notOpened' | 'unknown' }
  | { cause: 'noRows'; broker: string }
  | { cause: 'missingColumn'; broker: string; column: string }
  | { cause: 'currency'; currency: string }
  | { cause: 'openQuote'; line: number }
  | { cause: 'ambiguousDate' | 'ambiguousNumber'; line: number; column: string; value: string };

/** Ends the reading of a file that cannot be imported as it is. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.cause);
  }
}

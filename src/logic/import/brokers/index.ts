import { fidelity } from './fidelity';
import { ibkrFlex } from './ibkrFlex';
import { ibkrStatement } from './ibkrStatement';
import { ownExport } from './ownExport';
import type { Reader } from './reader';
import { robinhood } from './robinhood';
import { schwab } from './schwab';
import { tastytrade } from './tastytrade';

/** The first that knows a file's columns reads it. */
export const READERS: readonly Reader[] = [
  schwab,
  fidelity,
  ibkrStatement,
  ibkrFlex,
  tastytrade,
  robinhood,
  ownExport,
];

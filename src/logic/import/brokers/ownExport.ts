import { OPTION_ACTIONS, OTHER_ACTIONS, SPLIT_WORD } from '../../myWheels/tradeColumns';
import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import type { Row } from '../file/row';
import { exact, grouped, type Action, type Contract } from '../fill';
import { table, type Details, type Reader, type Reading } from './reader';
import { instrumentOf } from './symbols';

const columns = {
  wheel: ['wheel'],
  ticker: ['ticker'],
  date: ['date'],
  action: ['action'],
  strike: ['strike'],
  expiry: ['expiry'],
  quantity: ['quantity'],
  price: ['price'],
  fees: ['fees'],
  amount: ['cash'],
  note: ['note'],
};
type OwnRow = Row<keyof typeof columns>;

interface Meaning {
  action: Action;
  type?: Contract['type'];
  /** Of the change in the position. */
  sign: number;
}

const STAGES = { open: 'open', close: 'close', expire: 'expired', deliver: 'delivered' } as const;
const MEANINGS = new Map<string, Meaning>([
  [OTHER_ACTIONS.purchase, { action: 'trade', sign: 1 }],
  [OTHER_ACTIONS.sale, { action: 'trade', sign: -1 }],
  [OTHER_ACTIONS.basis, { action: 'starting', sign: 1 }],
  ...(['dividend', 'cash', 'fees', 'split', 'event'] as const).map(
    (action) => [OTHER_ACTIONS[action], { action, sign: 0 }] as const,
  ),
]);
for (const type of ['put', 'call'] as const) {
  for (const side of ['short', 'long'] as const) {
    for (const [stage, action] of Object.entries(STAGES)) {
      const sign = (side === 'long') === (stage === 'open') ? 1 : -1;
      MEANINGS.set(OPTION_ACTIONS[type][side][stage as keyof typeof STAGES], { action, type, sign });
    }
  }
}

const SPLIT = new RegExp(String.raw`^([\d.,]+) ${SPLIT_WORD} ([\d.,]+)$`, 'i');

function ratio(row: OwnRow): string {
  const sides = SPLIT.exec(row.text('note'))
    ?.slice(1)
    .map((side) => Number(side.replace(',', '.')));
  return sides?.every((side) => side > 0) ? sides.join(' ') : row.fault('note');
}

/** The cash counts where it is filled in and the price does not give it. */
function details(row: OwnRow, { action, sign }: Meaning, option: Contract | null): Details {
  const size = Math.abs(row.number('quantity') ?? 0);
  const quantity = action === 'dividend' ? size : size * sign || 0;
  const fees = row.number('fees') ?? 0;
  const note = row.text('note') || null;
  if (action === 'split') return { action, note: ratio(row), fees, cash: -fees };
  if (action === 'event' || action === 'expired') return { action, quantity, note, fees, cash: -fees };
  // An assignment's cash follows from its strike.
  if (action === 'delivered') return { action, quantity, fees, cash: null };

  const written = row.number('amount');
  if (action === 'fees') return { action, fees: fees || -(written ?? 0), cash: -fees || written };
  const price = row.number('price');
  if (price !== null && price < 0) row.fault('price');
  const units = action === 'dividend' ? size : -quantity * (option ? SHARES_PER_CONTRACT : 1);
  const priced = price === null || !units ? null : exact(price * units - fees);
  if (priced !== null && Math.abs(priced - (written ?? priced)) < 0.005) {
    return { action, quantity, fees, note, price, cash: priced };
  }
  // Without a price, a cash that is only the fees says nothing.
  const known = written !== null && (written !== -fees || action === 'cash');
  if (!size && sign && (known || price !== null) && action !== 'starting') row.fault('quantity');
  return { action, quantity, fees, note, price: known ? null : price, cash: known ? written : null };
}

const optionalDate = (row: OwnRow, column: 'date' | 'expiry') => (row.text(column) ? row.date(column) : null);

function reader(rows: readonly OwnRow[]) {
  const tickers = new Map(
    [...grouped(rows, (row) => row.text('wheel'))].map(([wheel, own]) => [
      wheel,
      new Set(own.map((row) => row.words('ticker'))),
    ]),
  );
  // A wheel's ticker may be any text, but one that is no symbol and differs from its other rows is a slip.
  const freeTicker = (row: OwnRow) =>
    tickers.get(row.text('wheel'))!.size === 1 ? row.words('ticker') : row.fault('ticker');
  return (row: OwnRow): Reading => {
    const words = row.words('action').toLowerCase();
    if (!words) return row.text('ticker') ? row.fault('action') : 'notATrade';
    const ticker = instrumentOf(row.words('ticker'))?.ticker ?? freeTicker(row);
    const meaning = MEANINGS.get(words);
    const option = meaning?.type
      ? {
          type: meaning.type,
          strike: row.number('strike'),
          expiry: optionalDate(row, 'expiry'),
          adjusted: false,
        }
      : null;
    return {
      instrument: { ticker, option },
      details: () => ({
        // The export puts an apostrophe before a title that a spreadsheet would run.
        wheel: row.text('wheel').replace(/^'(?=\s*[=+\-@＝＋－＠])/, '') || null,
        ...details(row, meaning ?? row.fault('action'), option),
      }),
    };
  };
}

export const ownExport: Reader = {
  id: 'trades',
  name: 'Export trades',
  help: 'Export trades, in My wheels, writes one row an event. Any spreadsheet with its columns, saved as CSV, is read too.',
  asWritten: true,
  tables: [
    table({
      columns,
      knownBy: ['ticker', 'action', 'strike'],
      needs: ['date', 'quantity', 'price'],
      dateOf: (row) => optionalDate(row, 'date'),
      reader,
    }),
  ],
};

import { exact } from '../fill';
import { atOneLevel, corporateAction, payment, tradeByCodes, traded, transfer } from './ibkr';
import { table, type Reader } from './reader';

/** Each row starts with its section's name and its kind, so a header names those two columns as well. */
const inSection = (...names: string[]) => ({ section: names, kind: ['Header'], currency: ['Currency'] });

const trades = table({
  columns: {
    ...inSection('Trades'),
    level: ['DataDiscriminator'],
    product: ['Asset Category'],
    symbol: ['Symbol'],
    date: ['Date/Time'],
    quantity: ['Quantity'],
    amount: ['Proceeds', 'Notional Value'],
    fees: ['Comm/Fee', 'Comm in USD'],
    codes: ['Code'],
  },
  knownBy: ['section', 'kind'],
  needs: ['product', 'currency', 'symbol', 'date', 'quantity', 'amount'],
  reader(rows) {
    const isUsed = atOneLevel(rows, 'level', ['ORDER', 'TRADE']);
    return (row) => {
      if (row.words('kind') !== 'DATA') return 'notATrade';
      if (!isUsed(row))
        return /^(?:TRADE|.*LOT.*|WASH.*)$/.test(row.words('level')) ? 'repeat' : row.fault('level');
      const product = row.words('product');
      if (!/^(?:STOCKS|EQUITY AND INDEX OPTIONS)/.test(product))
        return product ? 'otherProduct' : row.fault('product');
      const instrument = traded(row, !product.startsWith('STOCKS'));
      return {
        instrument,
        details() {
          const fees = exact(-(row.number('fees') ?? 0));
          return tradeByCodes(
            row.words('codes'),
            instrument,
            row.amount('quantity'),
            exact(row.amount('amount') - fees),
            fees,
          );
        },
      };
    };
  },
});

const payments = table({
  columns: {
    ...inSection('Dividends', 'Payment In Lieu Of Dividends', 'Withholding Tax', 'Fees', 'Other Fees'),
    date: ['Date'],
    description: ['Description'],
    amount: ['Amount'],
  },
  knownBy: ['section', 'kind', 'description'],
  needs: ['currency', 'date', 'amount'],
  reader: () => (row) => (row.text('description') ? payment(row) : 'notATrade'),
});

const corporateActions = table({
  columns: {
    ...inSection('Corporate Actions'),
    date: ['Report Date', 'Date/Time'],
    description: ['Description'],
    quantity: ['Quantity'],
    amount: ['Proceeds'],
  },
  knownBy: ['section', 'kind'],
  needs: ['date', 'description', 'quantity'],
  reader: () => (row) => (row.text('date') ? corporateAction(row) : 'notATrade'),
});

const transfers = table({
  columns: { ...inSection('Transfers'), date: ['Date'], symbol: ['Symbol'], quantity: ['Qty', 'Quantity'] },
  knownBy: ['section', 'kind', 'symbol'],
  needs: ['date', 'quantity'],
  reader: () => (row) => (row.text('date') ? transfer(row) : 'notATrade'),
});

export const ibkrStatement: Reader = {
  id: 'ibkr-statement',
  name: 'Interactive Brokers statement',
  help: 'In Client Portal: Performance & Reports, Statements, Activity. Choose the dates, English and CSV.',
  sections: /^Statement,\s*Header,/i,
  tables: [trades, payments, corporateActions, transfers],
};

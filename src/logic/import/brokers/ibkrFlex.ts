import type { Row } from '../file/row';
import { exact } from '../fill';
import { atOneLevel, corporateAction, payment, tradeByCodes, traded, transfer } from './ibkr';
import { table, type Reader, type Reading } from './reader';

const common = {
  currency: ['CurrencyPrimary', 'Currency'],
  symbol: ['Symbol'],
  level: ['LevelOfDetail'],
};

/** Reads the rows of one level of detail. The rows that open and close a section have no date. */
const detailed = (levels: string[], read: (row: Row) => Reading) => (rows: readonly Row[]) => {
  const isUsed = atOneLevel(rows, 'level', levels);
  return (row: Row): Reading => {
    if (row.isWrapper(/^[BE]O[FAS]$/) || !(row.text('date') || row.text('symbol'))) return 'notATrade';
    return isUsed(row) ? read(row) : 'repeat';
  };
};

const tradeColumns = {
  ...common,
  product: ['AssetClass'],
  date: ['TradeDate', 'DateTime'],
  quantity: ['Quantity'],
  amount: ['NetCash', 'Proceeds'],
  net: ['NetCash'],
  charged: ['IBCommission', 'NetCash'],
  commission: ['IBCommission', 'Commission'],
  taxes: ['Taxes', 'Tax'],
  effect: ['Open/CloseIndicator'],
  codes: ['Notes/Codes', 'Code'],
  booking: ['TransactionType'],
};

function trade(row: Row<keyof typeof tradeColumns>): Reading {
  const product = row.words('product');
  if (product && product !== 'STK' && product !== 'OPT') return 'otherProduct';
  const instrument = traded(row, product ? product === 'OPT' : null);
  return {
    instrument,
    details() {
      const fees = exact(-(row.number('commission') ?? 0) - (row.number('taxes') ?? 0));
      const cash = row.number('net') ?? exact(row.amount('amount') - fees);
      const codes = /cancel/i.test(row.text('booking'))
        ? 'CA'
        : `${row.words('effect')};${row.words('codes')}`;
      return tradeByCodes(codes, instrument, row.amount('quantity'), cash, fees);
    },
  };
}

const trades = table({
  columns: tradeColumns,
  knownBy: ['quantity', 'charged'],
  without: ['Delivered/Received'],
  needs: ['symbol', 'date', 'amount'],
  reader: detailed(['EXECUTION', 'ORDER'], trade),
});

const cashTransactions = table({
  columns: {
    ...common,
    date: ['Date/Time', 'SettleDate', 'ReportDate'],
    type: ['Type'],
    description: ['Description'],
    amount: ['Amount'],
  },
  knownBy: ['type', 'amount', 'currency', 'description'],
  without: ['Quantity', 'Action', 'Run Date'],
  needs: ['date'],
  reader: detailed(['DETAIL', 'SUMMARY'], (row) => payment(row, row.words('symbol'))),
});

/** It repeats every trade, so only payments are taken from it. */
const statementOfFunds = table({
  columns: {
    ...common,
    date: ['Date', 'SettleDate', 'ReportDate'],
    code: ['ActivityCode'],
    description: ['ActivityDescription'],
    amount: ['Amount'],
  },
  knownBy: ['code'],
  needs: ['date', 'description', 'amount'],
  repeats: cashTransactions,
  reader: detailed(['CURRENCY', 'BASECURRENCY'], (row) => {
    if (/^(?:DIV|PIL|FRTAX|OFEE)$/.test(row.words('code'))) return payment(row, row.words('symbol'));
    return row.text('symbol') ? 'repeat' : 'account';
  }),
});

const corporateActions = table({
  columns: {
    ...common,
    date: ['Report Date', 'Date/Time'],
    description: ['ActionDescription'],
    quantity: ['Quantity'],
    amount: ['Proceeds'],
  },
  knownBy: ['description'],
  needs: ['date', 'quantity'],
  reader: detailed(['DETAIL', 'SUMMARY'], corporateAction),
});

const transfers = table({
  columns: {
    ...common,
    date: ['Date', 'DateTime', 'ReportDate'],
    quantity: ['Quantity'],
    by: ['TransferCompany', 'TransferPrice'],
  },
  knownBy: ['by'],
  needs: ['date', 'symbol', 'quantity'],
  reader: detailed(['TRANSFER'], transfer),
});

export const ibkrFlex: Reader = {
  id: 'ibkr-flex',
  name: 'Interactive Brokers Flex',
  help: 'In Client Portal: Performance & Reports, Flex Queries. Make an Activity query as CSV with column headers, and select all fields of Trades, Cash Transactions, Corporate Actions and Transfers.',
  sections: /^BOF,|(?:^|,)(?:ClientAccountID|CurrencyPrimary),/,
  tables: [trades, cashTransactions, statementOfFunds, corporateActions, transfers],
};

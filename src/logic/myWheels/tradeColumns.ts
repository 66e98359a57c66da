/** The layout of Export trades, which Import reads too. Users' files depend on these words, so they never change. */
export const TRADE_COLUMNS = [
  'wheel',
  'ticker',
  'date',
  'action',
  'strike',
  'expiry',
  'quantity',
  'price',
  'fees',
  'cash',
  'shares',
  'breakeven',
  'note',
] as const;

export type TradeColumn = (typeof TRADE_COLUMNS)[number];

/** What happens to an option that was sold to open, and to one that was bought. */
export const OPTION_ACTIONS = {
  put: {
    short: { open: 'sell put', close: 'buy back put', expire: 'put expired', deliver: 'put assigned' },
    long: {
      open: 'buy put',
      close: 'sell bought put',
      expire: 'bought put expired',
      deliver: 'put exercised',
    },
  },
  call: {
    short: { open: 'sell call', close: 'buy back call', expire: 'call expired', deliver: 'call assigned' },
    long: {
      open: 'buy call',
      close: 'sell bought call',
      expire: 'bought call expired',
      deliver: 'call exercised',
    },
  },
} as const;

export const OTHER_ACTIONS = {
  purchase: 'buy shares',
  sale: 'sell shares',
  basis: 'starting shares',
  dividend: 'dividend',
  cash: 'other cash',
  fees: 'fees',
  split: 'split',
  event: 'event',
} as const;

/** A split's note is "2 for 1", new shares first. A spreadsheet would turn "2:1" into a time. */
export const SPLIT_WORD = 'for';

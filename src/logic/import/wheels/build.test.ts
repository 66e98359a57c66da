import { describe, expect, test } from 'vitest';

import { firstChoices } from '../changes';
import { fixture, imported, ledgerTotals, previewOf } from '../testing/importing';
import { schwabFile } from '../testing/layouts';

const under = (reader: string, line: number, rows: string[]) =>
  [fixture(reader).split('\n')[line], ...rows].join('\n');

/** One ticker's wheels, with the figures that the ledger gives them. */
function outcome(text: string, ticker = 'ABC') {
  const wheels = imported(text).filter(({ inputs }) => inputs.ticker === ticker);
  const { cash, problems, ...totals } = ledgerTotals(wheels);
  expect(problems).toEqual([]);
  const { warnings } = previewOf(text).offers.find((offer) => offer.ticker === ticker);
  const { inputs, outputs } = wheels.at(-1);
  return {
    ...totals,
    cash: cash.toNumber(),
    wheels,
    entries: inputs.cycles,
    netProfit: outputs.netProfit,
    warnings: warnings.map(({ kind }) => kind),
  };
}

const BUY = '01/05/2026,Buy,ABC,100,-5000';
const CALL = '01/20/2026,Sell to Open,ABC 02/20/2026 52.00 C,1,100';
const CALLED = ['02/20/2026,Assigned,ABC 02/20/2026 52.00 C,1,', '02/20/2026,Sell,ABC,100,5199.90,0.10'];

describe('what came before the file', () => {
  test('shares that are called away were held, and their cost is asked for', () => {
    expect(outcome(schwabFile(CALL, ...CALLED))).toMatchObject({
      cash: 5299.9,
      shares: -100,
      netProfit: undefined,
      warnings: ['heldBefore'],
      entries: [
        { type: 'purchase', shares: 100, price: null, mark: 'heldBefore' },
        { outcomes: [{ kind: 'assigned', fees: 0.1 }] },
      ],
    });
  });

  test('a dividend shows shares that the file never bought, and how many where it says so', () => {
    expect(outcome(schwabFile(CALL, '01/30/2026,Cash Dividend,ABC,,25')).entries[0]).toMatchObject({
      mark: 'heldBefore',
      shares: null,
    });
    expect(outcome(fixture('robinhood').replace('200 shares', '350 shares'))).toMatchObject({
      breakeven: null,
      entries: { 0: { shares: 150 } },
    });
  });

  test('a close without its open keeps its cash, and is marked', () => {
    expect(outcome(schwabFile('01/15/2026,Buy to Close,ABC 01/16/2026 50.00 C,2,-30', CALL))).toMatchObject({
      cash: 70,
      warnings: ['openedBefore'],
      entries: [
        { type: 'call', contracts: 2, premium: 0, mark: 'openedBefore', outcomes: [{ buyback: 0.15 }] },
        { premium: 1 },
      ],
    });
  });
});

test('a wheel ends once its shares have gone, and a late dividend is still its own', () => {
  const { wheels } = outcome(
    schwabFile(
      BUY,
      CALL,
      ...CALLED,
      '02/23/2026,Sell to Open,ABC 03/20/2026 50.00 P,1,90',
      '03/02/2026,Cash Dividend,ABC,,25',
    ),
  );
  expect(wheels.map(({ outputs }) => outputs.netProfit)).toEqual([324.9, 90]);
});

test('an assignment without its share row moves the shares, and says so', () => {
  expect(outcome(schwabFile(BUY, CALL, CALLED[0]))).toMatchObject({
    shares: 0,
    netProfit: 300,
    warnings: ['assumed'],
  });
});

test('one share row can serve two assignments, some days later', () => {
  const puts = ['01/16/2026', '01/23/2026'].flatMap((expiry) => [
    `01/05/2026,Sell to Open,ABC ${expiry} 50.00 P,1,100`,
    `01/16/2026,Assigned,ABC ${expiry} 50.00 P,1,`,
  ]);
  expect(outcome(schwabFile(...puts, '01/20/2026,Buy,ABC,200,-10005,5'))).toMatchObject({
    cash: -9805,
    shares: 200,
    breakeven: 49,
    warnings: [],
  });
});

test('the cash comes from the amount where the price is rounded, and fractions add up', () => {
  const reinvested = [
    '01/30/2026,Reinvest Dividend,ABC,,25',
    '01/30/2026,Reinvest Shares,ABC,0.4873,-25',
    '02/02/2026,Buy,ABC,300,-15001',
  ];
  const { cash, shares } = outcome(schwabFile(BUY, CALL, ...reinvested));
  expect(cash).toBeCloseTo(-19_901, 7);
  expect(shares).toBe(400.4873);
});

test('a spread that is assigned and exercised leaves no shares, and is offered unticked', () => {
  const text = schwabFile(
    '01/20/2026,Sell to Open,ABC 02/20/2026 52.00 C,1,100',
    '01/20/2026,Buy to Open,ABC 02/20/2026 55.00 C,1,-40',
    ...CALLED,
    '02/20/2026,Exchange or Exercise,ABC 02/20/2026 55.00 C,-1,',
    '02/20/2026,Buy,ABC,100,-5500',
  );
  expect(outcome(text)).toMatchObject({ shares: 0, netProfit: -240.1, warnings: ['spreads'] });
  expect(firstChoices(previewOf(text))).toEqual({});
});

test('a day’s closings share what was open, and the rest close that day’s openings', () => {
  const call = (action: string, amount: number) => `01/21/2026,${action},ABC 02/20/2026 52.00 C,1,${amount}`;
  const day = [call('Buy to Close', -60), call('Sell to Open', 35), call('Buy to Close', -27)];
  expect(outcome(schwabFile(CALL, ...day))).toMatchObject({
    warnings: [],
    entries: [{ outcomes: [{ kind: 'boughtBack' }] }, { outcomes: [{ kind: 'boughtBack' }] }],
  });
});

describe('a short sale', () => {
  const short = [CALL, CALLED[0], '02/20/2026,Sell Short,ABC,100,5200'];
  test('counts on the day that it is covered', () =>
    expect(outcome(schwabFile(...short, '02/24/2026,Buy,ABC,100,-5600'))).toMatchObject({
      shares: 0,
      netProfit: -300,
      warnings: [],
    }));
  test('hides the figures while it is open', () =>
    expect(outcome(schwabFile(...short))).toMatchObject({
      cash: 5300,
      netProfit: undefined,
      warnings: ['event'],
    }));
});

describe('a split', () => {
  const halfBack = '02/10/2026,Buy to Close,ABC 02/20/2026 13.00 C,2,-20';
  const optionsSplit = '02/02/2026,Options Frwd Split,ABC 02/20/2026 13.00 C,-3,';

  test('multiplies the shares and the open contracts', () => {
    expect(
      outcome(
        schwabFile(BUY, CALL, '02/02/2026 as of 01/30/2026,Stock Split,ABC,300,', optionsSplit, halfBack),
      ),
    ).toMatchObject({
      shares: 400,
      breakeven: 12.3,
      warnings: [],
      entries: [
        {},
        { contracts: 1, outcomes: [{ contracts: 2, buyback: 0.1 }, { kind: 'open' }] },
        { type: 'split', splitFrom: 1, splitTo: 4 },
      ],
    });
  });

  test('is known from the options alone when no shares are held', () => {
    expect(outcome(schwabFile(CALL, optionsSplit, halfBack))).toMatchObject({
      cash: 80,
      warnings: [],
      entries: [{}, { splitTo: 4 }],
    });
    const tasty = (kind: string, action: string, strike: string, value: number, count: number, day: string) =>
      `2026-${day}T12:00:00-0500,${kind},${action},ABC   260220P000${strike}000,Equity Option,,${value},${count},,--,0`;
    const rows = [
      tasty('Trade,Sell to Open', 'SELL_TO_OPEN', '52', 100, 1, '01-20'),
      tasty('Receive Deliver,Forward Split', 'BUY_TO_CLOSE', '52', -100, 1, '02-02'),
      tasty('Receive Deliver,Forward Split', 'SELL_TO_OPEN', '13', 100, 4, '02-02'),
    ];
    expect(outcome(under('tastytrade', 0, rows))).toMatchObject({
      cash: 100,
      breakeven: 12.75,
      warnings: [],
    });
  });

  test('in reverse is read from its two rows, one under a CUSIP', () => {
    const expected = { shares: 12, cash: -4880, warnings: [], entries: { 2: { splitFrom: 25, splitTo: 3 } } };
    const reverse = [
      '03/02/2026,Reverse Split,ABC,12,',
      '03/02/2026,Reverse Split,00000A101,-100,',
      '03/03/2026,Cash In Lieu,ABC,,20',
    ];
    expect(outcome(schwabFile(BUY, CALL, ...reverse))).toMatchObject(expected);
    const rows = [
      '01/05/2026,,,YOU BOUGHT (00000A101),00000A101,,,50,100,,,,-5000',
      '01/20/2026,,,YOU SOLD OPENING TRANSACTION CALL (ABC) FEB 20 26 $52 (100 SHS),#NAME?,,,1,-1,,,,100',
      '03/02/2026,,,REVERSE SPLIT R/S FROM 00000A101#REOR,ABC,,,,12,,,,4800',
      '03/02/2026,,,REVERSE SPLIT R/S TO 00000A202#REOR (00000A101),,,,,-100,,,,-4800',
      '03/03/2026,,,IN LIEU OF FRX SHARE,ABC,,,,0,,,,20',
    ];
    expect(outcome(under('fidelity', 2, rows))).toMatchObject(expected);
    expect(outcome(schwabFile(BUY, CALL, reverse[0]))).toMatchObject({
      breakeven: null,
      warnings: expect.arrayContaining(['event']),
    });
  });
});

test.each([
  ['a merger', ['03/02/2026,Stock Merger,ABC,-100,'], 'merger'],
  ['a word that is new', ['03/02/2026,Mandatory Reshuffle,ABC,7,'], 'other'],
  ['an adjusted option’s assignment', ['02/20/2026,Assigned,ABC1 02/20/2026 52.00 C,1,'], 'adjustedOption'],
])('%s marks its wheel, which shows no figure', (_, rows, mark) => {
  const { breakeven, netProfit, cash, entries } = outcome(schwabFile(BUY, CALL, ...rows));
  expect([breakeven, netProfit, cash]).toEqual([null, undefined, -4900]);
  expect(entries).toContainEqual(expect.objectContaining({ type: 'event', mark }));
});

test('shares that are journalled out and back in have not moved', () => {
  expect(
    outcome(schwabFile(BUY, CALL, '01/21/2026,Journal,ABC,-100,', '01/22/2026,Journal,ABC,100,')),
  ).toMatchObject({ breakeven: 49, warnings: [] });
});

test('a cancelled trade is gone, at every broker that cancels', () => {
  expect(
    outcome(schwabFile(BUY, CALL, '01/06/2026,Buy,ABC,5,-250', '01/09/2026,Cancel Buy,ABC,5,250')).entries,
  ).toHaveLength(2);
  const order = (quantity: number, code: string) =>
    `Trades,Data,Order,Stocks,USD,ABC,"2026-04-01, 10:00:00",${quantity},50,50,${-quantity * 50},${-Math.sign(quantity)},0,0,0,${code}\n`;
  const text = fixture('ibkr-statement').replace(
    'Trades,SubTotal',
    `${order(5, 'O')}${order(-5, 'Ca')}Trades,SubTotal`,
  );
  expect(outcome(text).entries).toHaveLength(6);
});

test('Fidelity’s quantities are found under the label Price', () => {
  const swapped = fixture('fidelity').replace('Price ($),Quantity', 'Quantity,Price ($)');
  expect(outcome(swapped)).toMatchObject({ shares: 200, breakeven: 44.4 });
});

test('a pending row that is there again, settled, counts once', () => {
  const row = '01/20/2026,YOU SOLD OPENING TRANSACTION,-ABC260220P50,1,-1,100,';
  const text = (...balances: string[]) =>
    [
      'Run Date,Action,Symbol,Price,Quantity,Amount,Cash Balance',
      ...balances.map((balance) => row + balance),
    ].join('\n');
  expect([outcome(text('Processing', '900')).cash, outcome(text('Processing', 'Processing')).cash]).toEqual([
    100, 200,
  ]);
});

test('a wheel that never holds shares ends before it is full, and one that cannot end is not taken', () => {
  const day = (at: number) => new Date(Date.UTC(2015, 0, 13 + at)).toISOString().slice(0, 10);
  const rows = Array.from({ length: 2001 }, (_, at) => [
    `${day(at)},Sell to Open,ABC 01/16/2026 50.00 P,1,100`,
    `${day(at)},Buy to Close,ABC 01/16/2026 50.00 P,1,-90`,
  ]).flat();
  expect(imported(schwabFile(...rows)).map(({ outputs }) => outputs.netProfit)).toEqual([18_000, 2010]);
  const holding = schwabFile(`${day(0)},Buy,ABC,100,-5000`, ...rows);
  expect([previewOf(holding).offers[0].warnings, imported(holding)]).toEqual([
    [{ kind: 'tooLong', count: 1 }],
    [],
  ]);
});

test('a share class has one ticker for its shares and its options', () => {
  const text = schwabFile('01/05/2026,Buy,BRK/B,100,-5000', CALL.replace('ABC', 'BRKB'));
  expect(outcome(text, 'BRK.B').breakeven).toBe(49);
});

test('Fidelity’s coins are left out, though their rows are misquoted and one has a fund’s ticker', () => {
  const coins = [
    '05/11/2026,"Fidelity Crypto®" 7734002, 0.5 ABC deposited, ABC, ALPHACOIN,Deposit,0.5,,,0,,+9.00,',
    '05/11/2026,"Fidelity Crypto®","7734002","You bought 2 ALPHACOIN at $18",ABC,"ALPHACOIN",CASH,18,2,,,,-36,',
  ];
  const text = fixture('fidelity').replace('05/08/2026', () => `${coins.join('\n')}\n05/08/2026`);
  expect(outcome(text)).toMatchObject({ shares: 200, cash: -8819.8, warnings: [] });
  expect(previewOf(text).leftOut.filter(({ reason }) => reason === 'otherProduct')).toHaveLength(2);
});

test('an assignment that delivers another number of shares is paid for once, and marks its wheel', () => {
  const text = schwabFile(
    '01/05/2026,Sell to Open,ABC 01/16/2026 5.00 P,2,100',
    '01/16/2026,Assigned,ABC 01/16/2026 5.00 P,2,',
    '01/16/2026,Buy,ABC,20,-1000',
  );
  expect(outcome(text)).toMatchObject({ shares: 20, cash: -900, warnings: ['event'] });
});

test('calls without their shares are pointed out, and size the basis that the user then types', () => {
  const text = schwabFile(CALL.replace(',1,', ',3,'));
  expect([previewOf(text).offers[0].standing().uncovered, imported(text)[0].inputs.contracts]).toEqual([
    true,
    3,
  ]);
});

test('Schwab’s rows from TD Ameritrade are read by their descriptions', () => {
  const rows = [
    '01/05/2026,Sell to Open,ABC 01/16/2026 50.00 P,TDA TRAN - Sold 1,1,,,100',
    '01/20/2026,Journaled Shares,ABC 01/16/2026 50.00 P,TDA TRAN - REMOVAL OF OPTION DUE TO ASSIGNMENT (0ABC..MG6),1,,,',
    '01/20/2026,Buy,00000A101,TDA TRAN - Bought 100 (ABC) @50.0000,100,,,-5000',
    '01/20/2026,Sell to Open,ABC 02/20/2026 52.00 C,TDA TRAN - Sold 1,1,,,100',
    '02/23/2026,Journaled Shares,ABC 02/20/2026 52.00 C,TDA TRAN - REMOVAL OF OPTION DUE TO EXPIRATION (0ABC..BK6),1,,,',
    '02/24/2026,Qualified Dividend,,TDA TRAN - QUALIFIED DIVIDEND (ABC),,,,30',
    '02/24/2026,Journaled Shares,,TDA TRAN - W-8 WITHHOLDING (ABC),,,,-9',
    '02/27/2026,Journaled Shares,MMDA1,TDA TRAN - CASH ALTERNATIVES INTEREST (MMDA1),1.25,,,',
    '03/02/2026,Journaled Shares,ABC,TDA TRAN - STOCK SPLIT (ABC),100,,,',
  ];
  expect(outcome(under('schwab', 1, rows))).toMatchObject({
    cash: -4779,
    shares: 200,
    breakeven: 24,
    warnings: [],
    entries: {
      0: { outcomes: [{ kind: 'assigned', date: '2026-01-16' }] },
      1: { outcomes: [{ kind: 'expired' }] },
    },
  });
});

test('vested shares ask for their cost', () => {
  const text = fixture('fidelity').replace(
    '05/18/2026',
    '05/19/2026,,,YOU BOUGHT RSU#### (ABC),ABC,,,,70,,,,0.00,\n$&',
  );
  expect(outcome(text)).toMatchObject({ shares: 270, breakeven: null, warnings: ['transferred'] });
});

import { expect, test } from 'vitest';

import { COLUMNS } from './columns';

const FIRST_RELEASE =
  'id,kind,strategy,title,createdAt,updatedAt,currency,ticker,underlyingPrice,contracts,dte,fees,margin,longPutStrike,longPutPremium,shortPutStrike,shortPutPremium,shortCallStrike,shortCallPremium,longCallStrike,longCallPremium,costBasis,cycles,origPremium,origDaysTotal,origDaysHeld,buyback,newPremium,newDte,index,mode,side,lowK,highK,targetRate,targetBps,riskPct,marginPerContract,strike,multiplier,capital,netProfit,periodReturn,annualized,breakeven,upperBreakeven,maxProfit,maxLoss,allInBreakeven,shares,netCredit,origDaily,newDaily,origAnnual,newAnnual,verdict,premium,rate,rateAfterFees,refName,refRate,refDate,spreadBps,maxContracts,committed,available,reserve,notional,leverage';

test('the released columns keep their places, and new ones follow them', () => {
  const released = FIRST_RELEASE.split(',');
  expect(COLUMNS.slice(0, released.length)).toEqual(released);
});

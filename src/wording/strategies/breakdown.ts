import type { Format } from '@/logic/numbers/format';
import type { Leg } from '@/logic/strategies/inputs';
import type { Strategy } from '@/logic/strategies/strategy';

import { counted } from '../counts';
import { feesTerm, knownSections, limitText, present, returnLines, type Line, type Section } from '../report';
import type { StrategyAnswer } from './notes';
import { breakevensText, netProfitCaption } from './report';

export function strategyBreakdown(
  strategy: Strategy,
  { inputs, result }: StrategyAnswer,
  format: Format,
): Section[] {
  const { exact, money } = format;
  const { legs, underlyingPrice: price, costBasis } = inputs;
  const { fees } = result;
  const covered = strategy.capital === 'shares';
  const shorts = legs.filter((leg) => leg.side === 'sell');
  const [strike, credit] = [exact(shorts[0]?.strike), exact(result.credit)];
  const shares = result.units ? `× ${counted(result.units, 'share', format)}` : '';
  const premiums = [...shorts, ...legs.filter((leg) => leg.side === 'buy')]
    .map((leg, index) => `${index === 0 ? '' : leg.side === 'sell' ? '+ ' : '− '}${exact(leg.premium)}`)
    .join(' ');
  const fromStrike = (leg: Leg) => `${exact(leg.strike)} ${leg.type === 'put' ? '−' : '+'} ${credit}`;
  const atRisk = covered ? exact(price) : result.width ? `${exact(result.width)} width` : strike;
  const capitalWorking = {
    shares: `${exact(price)} price ${shares}`,
    strike: `${strike} strike ${shares}`,
    margin: 'The total margin',
    maxLoss: 'The max loss',
  };

  return knownSections(
    {
      heading: 'Profit',
      lines: present<Line>(
        legs.length > 1 && { label: 'Net credit per share', value: credit, working: premiums },
        (covered || result.income?.eq(result.netProfit ?? 0) === false) && {
          label: 'Income from time value',
          value: money(result.income),
          working: `${exact(result.incomePerShare)} ${shares}${feesTerm('−', fees, format)}`,
        },
        {
          label: netProfitCaption(strategy, result),
          value: money(result.netProfit),
          working: `${covered ? `(${strike} − ${exact(price)} + ${credit})` : credit} ${shares}${feesTerm('−', fees, format)}`,
          total: true,
        },
        {
          label: 'If assigned, against your cost basis',
          value: money(result.againstBasis),
          working: `(${strike} − ${exact(costBasis)} + ${credit}) ${shares}${feesTerm('−', fees, format)}`,
        },
      ),
    },
    {
      heading: 'Return',
      lines: [
        { label: 'Capital', value: money(result.capital), working: capitalWorking[strategy.capital] },
        ...returnLines(result.income, result, inputs.dte, format),
      ],
    },
    {
      heading: 'Risk',
      lines: [
        {
          label: 'Breakeven, before fees',
          value: breakevensText(result, format),
          working:
            result.breakevens?.length !== shorts.length
              ? covered
                ? 'The premium is less than the loss on the shares at assignment'
                : 'The credit covers the narrower wing, so that side cannot lose before fees'
              : covered
                ? `${exact(price)} − ${credit}`
                : shorts.map(fromStrike).join(' and '),
        },
        {
          label: 'Max loss',
          value: limitText(result.maxLoss, format),
          working:
            result.maxLoss === 'unlimited'
              ? 'The price can rise without limit'
              : `(${atRisk} − ${credit}) ${shares}${feesTerm('+', fees, format)}`,
        },
      ],
    },
  );
}

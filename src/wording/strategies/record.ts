import type { StrategyContent } from '@/logic/records/calculation';
import { findStrategy } from '@/logic/strategies/catalog';

import { counted } from '../counts';
import { strikesText, tickerAnd, titleOf, type RecordWords } from '../recordWords';
import { partTone } from '../tones';

const name = ({ strategy }: Pick<StrategyContent, 'strategy'>) => findStrategy(strategy)!.name;

export const STRATEGY_RECORD: RecordWords<StrategyContent> = {
  name,
  title(content, format) {
    const { ticker, legs, dte } = content.inputs;
    const strikes = legs.map(({ strike }) => strike);
    return titleOf(
      [tickerAnd(ticker, name(content)), strikesText(strikes, format)],
      dte !== null && counted(dte, 'day', format),
    );
  },
  keyFigure: ({ strategy, outputs: { netProfit, againstBasis, annualized } }, format) => ({
    label: findStrategy(strategy)?.capital === 'shares' ? 'If assigned' : 'Net profit',
    value: format.money(netProfit),
    tone: partTone(netProfit, againstBasis),
    second: { label: 'Annualized', value: format.percent(annualized) },
  }),
};

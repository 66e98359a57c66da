import equal from 'fast-deep-equal';

import type { Typed } from '@/logic/forms/limits';
import { readTyped, toTyped } from '@/logic/forms/typed';
import type { SizedTrade } from '@/logic/sizing/inputs';
import { findStrategy } from '@/logic/strategies/catalog';
import { resized, sizingFor } from '@/logic/strategies/handOff';
import { STRATEGY_LIMITS, type StrategyInputs } from '@/logic/strategies/inputs';
import { desk, useDesk } from '@/state/drafts';
import { format } from '@/state/format';
import { formOf } from '@/state/forms';
import { defaultTitle } from '@/wording/records';

import { resumeWork } from '../calculator/openWork';

const STRATEGY = { limits: STRATEGY_LIMITS };

/** The trade that was handed to Sizing. Null once it has gone, or has changed in what one contract ties up. */
export function useSizedTrade(trade: SizedTrade | null) {
  const draft = useDesk(({ drafts }) => trade && drafts[trade.draftId]);
  const strategy = trade && findStrategy(trade.strategy);
  if (!trade || !strategy || draft?.calculator !== strategy.id) return null;

  const { inputs } = readTyped<StrategyInputs>(
    STRATEGY,
    draft.values as Typed<StrategyInputs>,
    format.separators,
  );
  const { strike, marginPerContract } = trade;
  if (!equal(sizingFor(strategy, inputs), { strike, marginPerContract })) return null;

  return {
    title: defaultTitle({ kind: 'strategy', strategy: strategy.id, inputs }, format),
    /** Goes back to the trade, with this many contracts. */
    resize(contracts: number, margin: number) {
      const changes = resized(strategy, contracts, margin);
      const typed = toTyped<StrategyInputs>(STRATEGY, { ...inputs, ...changes }, format);
      const form = formOf(strategy.id, draft.id);
      for (const name of Object.keys(changes) as (keyof StrategyInputs)[]) form.setValue(name, typed[name]);
      resumeWork(desk.state.getState().drafts[draft.id]!);
    },
  };
}

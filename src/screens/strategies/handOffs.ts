import { sizingCalculator } from '@/logic/sizing/calculator';
import { holdsOnlyAccount, type SizingInputs } from '@/logic/sizing/inputs';
import { sizingFor } from '@/logic/strategies/handOff';
import type { StrategyInputs } from '@/logic/strategies/inputs';
import type { Strategy } from '@/logic/strategies/strategy';

import { startWork } from '../calculator/openWork';
import { takeOver } from '../calculator/takeOver';

/** The account stays as Sizing has it, so that it is typed once for all trades. */
export function sizeTrade(strategy: Strategy, draftId: string, inputs: StrategyInputs) {
  const handed = sizingFor(strategy, inputs);
  const { capital, riskPct } = takeOver('sizing', sizingCalculator, holdsOnlyAccount);
  const trade = { strategy: strategy.id, draftId, ...handed };
  startWork<SizingInputs>('sizing', { capital, riskPct, ...handed, trade });
}

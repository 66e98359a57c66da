import { toast } from '@/components/feedback/toast';
import { today } from '@/logic/dates/calendarDate';
import { sizingCalculator } from '@/logic/sizing/calculator';
import { holdsOnlyAccount, type SizingInputs } from '@/logic/sizing/inputs';
import type { StrategyResult } from '@/logic/strategies/calculator';
import { sizingFor, soldOption } from '@/logic/strategies/handOff';
import type { StrategyInputs } from '@/logic/strategies/inputs';
import { isWheelTrade, type Strategy } from '@/logic/strategies/strategy';
import { wheelFromOption } from '@/logic/wheel/steps';
import { present } from '@/wording/report';
import { strategyNeeds } from '@/wording/strategies/needs';
import { HAND_OFFS, wheelWaitingText } from '@/wording/strategies/screen';

import { startWork } from '../calculator/openWork';
import type { PageAction } from '../calculator/PageActions';
import { takeOver } from '../calculator/takeOver';
import type { Session } from '../calculator/useCalculator';

type StrategySession = Session<StrategyInputs, StrategyResult>;

/** The account stays as Sizing has it, so that it is typed once for all trades. */
function sizeTrade(strategy: Strategy, { draftId, inputs }: StrategySession) {
  const handed = sizingFor(strategy, inputs);
  const { capital, riskPct } = takeOver('sizing', sizingCalculator, holdsOnlyAccount);
  const trade = { strategy: strategy.id, draftId, ...handed };
  startWork<SizingInputs>('sizing', { capital, riskPct, ...handed, trade });
}

function startWheel(strategy: Strategy, { inputs, answer }: StrategySession) {
  const waitsFor = strategyNeeds(strategy, inputs).wheel;
  if (waitsFor) toast({ text: wheelWaitingText(waitsFor), failed: true });
  else if (answer) startWork('wheel', wheelFromOption(soldOption(strategy, answer, today())));
}

/** Where a trade can go next. */
export const handOffs = (strategy: Strategy, latest: () => StrategySession): PageAction[] =>
  present<PageAction>(
    { name: 'size', ...HAND_OFFS.size, needsAnswer: true, onPress: () => sizeTrade(strategy, latest()) },
    isWheelTrade(strategy) && {
      name: 'startWheel',
      ...HAND_OFFS.wheel,
      needsAnswer: true,
      onPress: () => startWheel(strategy, latest()),
    },
  );

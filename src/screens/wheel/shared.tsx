import { RiskChart } from '@/components/charts/RiskChart';
import { StepChart } from '@/components/charts/StepChart';
import { format } from '@/state/format';
import { withTicker } from '@/wording/calculator';
import type { WheelAnswer } from '@/wording/wheel/figures';
import { wheelTrade } from '@/wording/wheel/position';
import { WHEEL } from '@/wording/wheel/screen';
import { breakevenSteps } from '@/wording/wheel/steps';

import { priceSource } from '../calculator/priceSource';
import { SHARED_CHART_WIDTH, type Shared } from '../calculator/ShareCard';

/** What a wheel's image holds besides its result card. */
export function sharedWheel(answer: WheelAnswer): Shared {
  const steps = breakevenSteps(answer, format);
  const risk = answer.result.figures?.risk;
  return {
    title: withTicker(WHEEL.title, answer.inputs.ticker),
    trade: wheelTrade(answer, format),
    chart: (
      <>
        {steps && <StepChart steps={steps} format={format} width={SHARED_CHART_WIDTH} />}
        {risk && <RiskChart risk={risk} format={format} width={SHARED_CHART_WIDTH} />}
      </>
    ),
    source: priceSource(answer.inputs),
  };
}

import { useMemo } from 'react';

import { RateScale } from '@/components/charts/RateScale';
import { boxCalculator } from '@/logic/box/calculator';
import { DEFAULT_INDEX, INDICES } from '@/logic/box/indices';
import type { BoxInputs as Inputs } from '@/logic/box/inputs';
import { isStale } from '@/market/staleness';
import { useDesk } from '@/state/drafts';
import { FORMATS } from '@/state/format';
import { boxBreakdown } from '@/wording/box/breakdown';
import { sourceNotice } from '@/wording/box/reference';
import { boxReport, boxTitle, boxTrade, rateScale } from '@/wording/box/report';
import { BOX, BOX_CHOICES, BOX_HELP } from '@/wording/box/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { ChoiceField } from '../calculator/ChoiceField';
import { FormatContext } from '../calculator/formScope';
import { SHARED_CHART_WIDTH } from '../calculator/ShareCard';
import { useCalculator } from '../calculator/useCalculator';
import { BoxInputs } from './BoxInputs';
import { OrderCards } from './OrderCards';
import { ReferenceCard } from './ReferenceCard';
import { useLatestRates } from './useLatestRates';

export function BoxScreen() {
  // The rates feed the calculator, so the index is read ahead of it.
  const index = useDesk(
    ({ drafts, current }) =>
      (drafts[current.box]?.values as Pick<Inputs, 'index'> | undefined)?.index ?? DEFAULT_INDEX,
  );
  const { currency, reference: rateName } = INDICES[index];
  const format = FORMATS[currency];
  const rates = useLatestRates(rateName);
  const calculator = useMemo(() => boxCalculator(rates), [rates]);
  const session = useCalculator('box', calculator);
  const { values, answer } = session;

  const latest = rates[rateName];
  const shown = {
    mode: values.mode,
    hasReference: answer
      ? answer.result.reference !== null
      : latest !== undefined || values.manualRefRate !== '',
    stale: latest !== undefined && isStale(latest.fetchedAt, latest.effectiveDate, new Date()),
  };

  return (
    <FormatContext value={format}>
      <CalculatorPage
        title={BOX.title}
        help={BOX_HELP}
        session={session}
        report={boxReport(shown, answer, format)}
        breakdown={(valid) => boxBreakdown(valid, format)}
        share={(valid) => {
          const { deal, reference } = valid.result;
          return {
            title: boxTitle(valid.inputs),
            trade: boxTrade(valid, format),
            chart: deal && reference && (
              <RateScale {...rateScale(deal, reference, format)} width={SHARED_CHART_WIDTH} />
            ),
            source: sourceNotice(reference),
          };
        }}
        aboveFigure={<ChoiceField path="mode" {...BOX_CHOICES.mode} />}>
        <BoxInputs session={session} format={format} />
        <ReferenceCard session={session} format={format} />
        <OrderCards answer={answer} />
      </CalculatorPage>
    </FormatContext>
  );
}

import { RiskChart } from '@/components/charts/RiskChart';
import { StepChart } from '@/components/charts/StepChart';
import { Card } from '@/components/layout/Card';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS, withTicker } from '@/wording/calculator';
import { wheelBreakdown } from '@/wording/wheel/breakdown';
import { wheelReport, wheelTrade, type WheelAnswer } from '@/wording/wheel/report';
import {
  BASIS_KINDS,
  brokerBasisNote,
  sameSharesNote,
  WHEEL,
  WHEEL_FIELDS,
  WHEEL_HELP,
} from '@/wording/wheel/screen';
import { breakevenSteps } from '@/wording/wheel/steps';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { ChoiceField } from '../calculator/ChoiceField';
import { FieldNote } from '../calculator/FieldNote';
import { NumberRow } from '../calculator/NumberRow';
import { priceSource } from '../calculator/priceSource';
import { RiskCard } from '../calculator/RiskCard';
import { SHARED_CHART_WIDTH, type Shared } from '../calculator/ShareCard';
import { TickerRow } from '../calculator/TickerRow';
import { useCalculator } from '../calculator/useCalculator';
import { PlanCard } from './PlanCard';
import { PositionCard } from './PositionCard';
import { EntrySheet } from './sheet/EntrySheet';
import { StepCard } from './StepCard';
import { Timeline } from './Timeline';
import { useTimeline } from './useTimeline';

async function shared(answer: WheelAnswer): Promise<Shared> {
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
    source: await priceSource(answer.inputs),
  };
}

export function WheelScreen() {
  const session = useCalculator('wheel', wheelCalculator);
  const timeline = useTimeline(session);
  const { values, answer } = session;
  const figures = answer?.result.figures;
  const report = wheelReport(answer, format);
  const lot = values.costBasis === '' ? undefined : answer?.result.lot;
  const planning = answer ? Boolean(figures?.plan) : values.nextStrike !== '' || values.nextPremium !== '';

  return (
    <CalculatorPage
      title={WHEEL.title}
      help={WHEEL_HELP}
      session={session}
      report={report}
      breakdown={(valid) => wheelBreakdown(valid, format)}
      share={shared}>
      <Card rows>
        <NumberRow path="costBasis" {...WHEEL_FIELDS.costBasis} placeholder={WHEEL.basisPlaceholder}>
          {values.costBasis !== '' && <ChoiceField path="basisKind" underRow {...BASIS_KINDS} />}
          {lot && values.basisKind === 'broker' && (
            <FieldNote text={brokerBasisNote(lot)} testID="result-brokerBasis" />
          )}
          {lot && lot.sharesFromPuts > 0 && (
            <FieldNote text={sameSharesNote(lot, format)} testID="result-sameShares" />
          )}
        </NumberRow>
        <NumberRow path="contracts" {...WHEEL_FIELDS.contracts} />
      </Card>
      <Timeline session={session} {...timeline} />
      <Card rows heading={WHEEL.campaign}>
        <TickerRow />
        <NumberRow path="underlyingPrice" {...FIELDS.underlyingPrice} placeholder={CALCULATOR.optional} />
        <NumberRow
          path="dte"
          {...WHEEL_FIELDS.dte}
          placeholder={figures?.datedDays ? format.number(figures.datedDays) : CALCULATOR.optional}
        />
        <NumberRow path="fees" {...WHEEL_FIELDS.fees} placeholder={CALCULATOR.none} />
      </Card>
      <PositionCard answer={answer} />
      {planning && <PlanCard plan={figures?.plan} />}
      <StepCard answer={answer} />
      {figures?.stage !== 'closed' && <RiskCard risk={figures?.risk ?? null} />}
      {timeline.editing && (
        <EntrySheet
          values={values}
          editing={timeline.editing}
          headline={report.headline}
          actions={timeline.actions}
        />
      )}
    </CalculatorPage>
  );
}

import { useMemo } from 'react';

import { RiskChart } from '@/components/charts/RiskChart';
import { Card } from '@/components/layout/Card';
import { today } from '@/logic/dates/calendarDate';
import { strategyCalculator } from '@/logic/strategies/calculator';
import type { StrategyId } from '@/logic/strategies/catalog';
import { countBehindMargin, marginMismatch } from '@/logic/strategies/margin';
import type { Strategy } from '@/logic/strategies/strategy';
import { termStart } from '@/logic/strategies/term';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS, withTicker } from '@/wording/calculator';
import { feesNote } from '@/wording/feesNote';
import { strategyBreakdown } from '@/wording/strategies/breakdown';
import { strategyNeeds } from '@/wording/strategies/needs';
import { strategyReport, strategyTrade } from '@/wording/strategies/report';
import { COST_BASIS_FIELD, marginField, strategyHelp } from '@/wording/strategies/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { FeesRow } from '../calculator/FeesRow';
import { NumberRow } from '../calculator/NumberRow';
import { priceSource } from '../calculator/priceSource';
import { RiskCard } from '../calculator/RiskCard';
import { SHARED_CHART_WIDTH } from '../calculator/ShareCard';
import { DaysRow, ExpiryRow } from '../calculator/TermRows';
import { TickerRow } from '../calculator/TickerRow';
import { useCalculator } from '../calculator/useCalculator';
import { useLatest } from '../calculator/useLatest';
import { handOffs } from './handOffs';
import { LegRows } from './LegRows';
import { MarginQuestion } from './MarginQuestion';

const TERM = { daysPath: 'dte', expiryPath: 'expiry' };

/** One screen for every single-expiry strategy. */
export function StrategyScreen({ strategy }: { strategy: Strategy<StrategyId> }) {
  const calculator = useMemo(() => strategyCalculator(strategy), [strategy]);
  const help = useMemo(() => strategyHelp(strategy), [strategy]);
  const session = useCalculator(strategy.id, calculator);
  const { inputs, answer, scope } = session;
  const { legs, capital } = strategy;
  const only = legs.length === 1 ? legs[0]?.role : undefined;
  const latest = useLatest(session);
  const actions = useMemo(() => handOffs(strategy, latest), [strategy, latest]);
  const needs = strategyNeeds(strategy, inputs);
  const [countBefore, mismatch] = [countBehindMargin(inputs), marginMismatch(inputs)];

  return (
    <CalculatorPage
      title={strategy.name}
      help={help}
      session={session}
      actions={actions}
      shareWaitsFor={needs.share}
      report={strategyReport(strategy, session, format)}
      breakdown={(valid) => strategyBreakdown(strategy, valid, format)}
      share={(valid) => ({
        title: withTicker(strategy.name, valid.inputs.ticker),
        trade: strategyTrade(strategy, valid, format),
        chart: valid.result.risk && (
          <RiskChart risk={valid.result.risk} format={format} width={SHARED_CHART_WIDTH} />
        ),
        date: termStart({ days: valid.inputs.dte, expiry: valid.inputs.expiry }, today()),
        source: priceSource(valid.inputs),
      })}>
      <Card rows>
        <TickerRow />
        <NumberRow
          path="underlyingPrice"
          {...FIELDS.underlyingPrice}
          placeholder={capital === 'shares' ? undefined : CALCULATOR.optional}
        />
        {only && <NumberRow path="legs.0.strike" name={`${only}.strike`} {...FIELDS.strike} />}
        {only && <NumberRow path="legs.0.premium" name={`${only}.premium`} {...FIELDS.premium} />}
      </Card>
      {!only && <LegRows legs={legs} />}
      <Card rows>
        <DaysRow {...TERM} />
        <ExpiryRow {...TERM} days={inputs.dte} />
        <NumberRow
          path="contracts"
          {...FIELDS.contracts}
          onType={capital === 'margin' ? () => scope.setValue('marginWasFor', countBefore) : undefined}
        />
        {capital === 'margin' && (
          <NumberRow
            path="margin"
            {...marginField(answer?.result, format)}
            onType={() => scope.getValues('marginWasFor') && scope.setValue('marginWasFor', 0)}>
            {mismatch && <MarginQuestion mismatch={mismatch} />}
          </NumberRow>
        )}
        {capital === 'shares' && (
          <NumberRow path="costBasis" {...COST_BASIS_FIELD} placeholder={CALCULATOR.optional} />
        )}
        <FeesRow note={feesNote(inputs, answer?.result, format)} />
      </Card>
      <RiskCard risk={answer?.result.risk ?? null} waitsFor={needs.chart} />
    </CalculatorPage>
  );
}

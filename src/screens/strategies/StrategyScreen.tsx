import { useMemo } from 'react';

import { RiskChart } from '@/components/charts/RiskChart';
import { Card } from '@/components/layout/Card';
import { strategyCalculator } from '@/logic/strategies/calculator';
import type { StrategyId } from '@/logic/strategies/catalog';
import type { Strategy } from '@/logic/strategies/strategy';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS, withTicker } from '@/wording/calculator';
import {
  marginField,
  strategyBreakdown,
  strategyHelp,
  strategyReport,
  strategyTrade,
} from '@/wording/strategies';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { NumberRow } from '../calculator/NumberRow';
import { priceSource } from '../calculator/priceSource';
import { RiskCard } from '../calculator/RiskCard';
import { SHARED_CHART_WIDTH } from '../calculator/ShareCard';
import { TickerRow } from '../calculator/TickerRow';
import { useCalculator } from '../calculator/useCalculator';
import { LegRows } from './LegRows';

/** One screen for every single-expiry strategy. */
export function StrategyScreen({ strategy }: { strategy: Strategy<StrategyId> }) {
  const calculator = useMemo(() => strategyCalculator(strategy), [strategy]);
  const help = useMemo(() => strategyHelp(strategy), [strategy]);
  const session = useCalculator(strategy.id, calculator);
  const { answer } = session;
  const { legs, capital } = strategy;
  const only = legs.length === 1 ? legs[0]?.role : undefined;

  return (
    <CalculatorPage
      title={strategy.name}
      help={help}
      session={session}
      report={strategyReport(strategy, answer, format)}
      breakdown={(valid) => strategyBreakdown(strategy, valid, format)}
      share={async ({ inputs, result }) => ({
        title: withTicker(strategy.name, inputs.ticker),
        trade: strategyTrade(strategy, inputs, format),
        chart: result.risk && <RiskChart risk={result.risk} format={format} width={SHARED_CHART_WIDTH} />,
        source: await priceSource(inputs),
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
        <NumberRow path="dte" {...FIELDS.dte} />
        <NumberRow path="contracts" {...FIELDS.contracts} />
        {capital === 'margin' && <NumberRow path="margin" {...marginField(answer?.result, format)} />}
        <NumberRow path="fees" {...FIELDS.fees} placeholder={CALCULATOR.none} />
      </Card>
      <RiskCard risk={answer?.result.risk ?? null} />
    </CalculatorPage>
  );
}

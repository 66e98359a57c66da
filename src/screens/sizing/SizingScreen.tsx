import { SplitBar } from '@/components/charts/SplitBar';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { sizingCalculator } from '@/logic/sizing/calculator';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { sizingBreakdown } from '@/wording/sizing/breakdown';
import { capitalSplit, sizingReport } from '@/wording/sizing/report';
import { resizeLabel, sizedTradeNote, SIZING, SIZING_FIELDS, SIZING_HELP } from '@/wording/sizing/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { NumberRow } from '../calculator/NumberRow';
import { useCalculator } from '../calculator/useCalculator';
import { ExposureCards } from './ExposureCards';
import { useSizedTrade } from './useSizedTrade';

export function SizingScreen() {
  const session = useCalculator('sizing', sizingCalculator);
  const result = session.answer?.result;
  const width = useCardWidth();
  const trade = useSizedTrade(session.inputs.trade);
  const count = result?.tradable ?? null;
  const resize = trade && {
    name: 'resize',
    label: resizeLabel(count, format),
    disabled: count === null,
    onPress: () => trade.resize(count!, session.inputs.marginPerContract!),
  };

  return (
    <CalculatorPage
      title={SIZING.title}
      help={SIZING_HELP}
      session={session}
      actions={resize ? [resize] : undefined}
      report={sizingReport(session.answer, format)}
      breakdown={(valid) => sizingBreakdown(valid, format)}
      belowFigure={<SplitBar {...capitalSplit(result, format)} width={width} />}>
      {trade && <Notice text={sizedTradeNote(trade.title)} testID="result-sizedTrade" />}
      <Card rows>
        <NumberRow path="capital" {...SIZING_FIELDS.capital} />
        <NumberRow path="riskPct" {...SIZING_FIELDS.riskPct} />
        <NumberRow path="marginPerContract" {...SIZING_FIELDS.marginPerContract} />
        <NumberRow path="strike" {...FIELDS.strike} placeholder={CALCULATOR.optional} />
        <NumberRow path="multiplier" {...SIZING_FIELDS.multiplier} />
      </Card>
      <ExposureCards answer={session.answer} />
    </CalculatorPage>
  );
}

import { useContext, useDeferredValue } from 'react';

import { RiskExplorer } from '@/components/charts/RiskExplorer';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { hasProblems } from '@/logic/forms/calculator';
import type { Risk } from '@/logic/payoff/curve';
import { format } from '@/state/format';
import { emptyChartText, RISK_CHART } from '@/wording/charts';

import { ProblemsContext } from './formScope';

function NoChart({ waitsFor }: { waitsFor?: string }) {
  const refused = hasProblems(useContext(ProblemsContext));
  return (
    <Text variant="detail" tone="secondary" align="center" testID="waiting-chart">
      {emptyChartText(refused, waitsFor)}
    </Text>
  );
}

export function RiskCard({ risk, waitsFor }: { risk: Risk | null; waitsFor?: string }) {
  const width = useCardWidth();
  // The figures are painted first; the chart follows, unless another key arrives.
  const drawn = useDeferredValue(risk);
  return (
    <Card heading={RISK_CHART.heading}>
      {drawn ? <RiskExplorer risk={drawn} format={format} width={width} /> : <NoChart waitsFor={waitsFor} />}
    </Card>
  );
}

import { useDeferredValue } from 'react';

import { RiskChart } from '@/components/charts/RiskChart';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import type { Risk } from '@/logic/payoff/curve';
import { format } from '@/state/format';
import { RISK_CHART } from '@/wording/charts';

export function RiskCard({ risk, waitsFor }: { risk: Risk | null; waitsFor?: string }) {
  const width = useCardWidth();
  // The figures are painted first; the chart follows, unless another key arrives.
  const drawn = useDeferredValue(risk);
  return (
    <Card heading={RISK_CHART.heading}>
      {drawn ? (
        <RiskChart risk={drawn} format={format} width={width} />
      ) : (
        <Text variant="detail" tone="secondary" align="center">
          {waitsFor ? `Needs ${waitsFor}` : RISK_CHART.empty}
        </Text>
      )}
    </Card>
  );
}

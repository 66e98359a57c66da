import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Format } from '@/logic/numbers/format';
import { strikeRange, type Risk } from '@/logic/payoff/curve';
import { profitAtPrice, steppedPrice, touchedPrice } from '@/logic/payoff/reading';
import { SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { chartReading, RISK_CHART } from '@/wording/charts';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { RiskDrawing } from './RiskChart';
import { riskPlot } from './riskPlot';
import { Scrubber } from './Scrubber';

const DOT = 11;

/** The risk chart, which reads out the price under a finger and zooms to the strikes. */
export function RiskExplorer({ risk, format, width }: { risk: Risk; format: Format; width: number }) {
  const styles = useStyles();
  const [zoomed, setZoomed] = useState(false);
  const [touched, setTouched] = useState<number | null>(null);
  const plot = useMemo(() => riskPlot(risk, format, width, zoomed), [risk, format, width, zoomed]);
  const { span, area } = plot;

  // The reading stays once the finger has gone, since the finger hides it.
  const price = touched !== null && touched >= span[0] && touched <= span[1] ? touched : null;
  const profit = price === null ? null : profitAtPrice(risk, price);
  const reading = price === null ? null : chartReading(price, profit, format);
  const from = price ?? (span[0] + span[1]) / 2;

  return (
    <View>
      <View style={styles.header}>
        <View testID="chart-reading" style={styles.reading}>
          <Text variant="note" tone="secondary">
            {reading?.where ?? RISK_CHART.touch}
          </Text>
          {reading && (
            <Text variant="amount" tone={reading.tone}>
              {reading.profit}
            </Text>
          )}
        </View>
        {strikeRange(risk) && (
          <Button
            name="zoom"
            label={zoomed ? RISK_CHART.zoomOut : RISK_CHART.zoomIn}
            onPress={() => setZoomed(!zoomed)}
          />
        )}
      </View>
      <View>
        <RiskDrawing plot={plot} format={format} />
        {price !== null && profit && (
          <View
            style={[styles.cursor, { left: area.x(price), top: area.top, height: area.bottom - area.top }]}>
            <View style={[styles.dot, { top: area.y(profit.toNumber()) - area.top - DOT / 2 }]} />
          </View>
        )}
        <Scrubber
          label={RISK_CHART.across}
          value={{ min: span[0], max: span[1], now: from, text: reading?.spoken ?? RISK_CHART.touch }}
          onPoint={(x) => setTouched(touchedPrice(risk, span, area.valueAt(x)))}
          onStep={(direction) => setTouched(steppedPrice(span, from, direction))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ text, card }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginTop: -SPACE.s,
    marginBottom: SPACE.xs,
  },
  reading: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  cursor: { position: 'absolute', width: StyleSheet.hairlineWidth, backgroundColor: text.primary },
  dot: {
    position: 'absolute',
    left: (StyleSheet.hairlineWidth - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: card,
    backgroundColor: text.primary,
  },
}));

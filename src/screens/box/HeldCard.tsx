import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { FigureGrid } from '@/components/results/FigureGrid';
import { LineItem } from '@/components/results/LineItem';
import { isTraded } from '@/logic/box/dating';
import { newBoxFrom } from '@/logic/box/edits';
import { sideOf } from '@/logic/box/inputs';
import { SPACE } from '@/theme/measures';
import { closingLines, HELD, heldFigures, heldHeading, valueLine } from '@/wording/box/held';
import { CALCULATOR } from '@/wording/calculator';

import { NumberRow } from '../calculator/NumberRow';
import { startWork } from '../calculator/openWork';
import type { BoxProps } from './session';

/** A box that has been traded: how it stands today, and what closing it costs. */
export function HeldCard({ session, dating, now: { today }, format }: BoxProps) {
  const { inputs, answer, problems, scope } = session;
  const width = useCardWidth();
  // A price for closing stays in sight while it is invalid, since it blocks the results.
  if (!isTraded(dating, today) && !problems.closePrice) return null;

  const loan = answer?.result.loan;
  const held = loan?.held;
  const side = sideOf(inputs);
  const closing =
    held?.closing && closingLines(held.closing, { side, hasFees: Boolean(inputs.fees), today }, format);
  return (
    <Card rows heading={heldHeading(dating)}>
      <View style={styles.block}>
        <FigureGrid figures={heldFigures(held, format)} width={width} />
        <LineItem {...valueLine(held, side, format)} />
      </View>
      {held?.daysLeft !== 0 && (
        <NumberRow
          path="closePrice"
          {...HELD.closePrice}
          placeholder={CALCULATOR.optional}
          onType={() => scope.getValues('closeDate') !== today && scope.setValue('closeDate', today)}>
          {closing && (
            <View style={[styles.block, styles.underRow]}>
              {closing.map((line) => (
                <LineItem key={line.id} {...line} />
              ))}
            </View>
          )}
        </NumberRow>
      )}
      <Button
        name="newBox"
        icon="add-circle-outline"
        label={HELD.newBox}
        onPress={() => startWork('box', newBoxFrom(inputs, dating, today))}
        style={styles.start}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACE.l, gap: SPACE.m },
  underRow: { paddingTop: 0 },
  start: { alignSelf: 'flex-start' },
});

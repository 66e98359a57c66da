import { useContext, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Fold } from '@/components/controls/Fold';
import { Card } from '@/components/layout/Card';
import { Hairline } from '@/components/layout/Hairline';
import { Inline } from '@/components/layout/Inline';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { Breakdown } from '@/components/results/Breakdown';
import { Headline } from '@/components/results/Headline';
import { ReportDetails } from '@/components/results/ReportDetails';
import { useAnnouncement } from '@/device/announce';
import { SPACE } from '@/theme/measures';
import { CALCULATOR, EMPTY_BREAKDOWN } from '@/wording/calculator';
import { spokenResult, type Report, type Section } from '@/wording/report';

import { ScrolledContext } from './ResultPage';

interface Props {
  report: Report;
  /** Called only while the breakdown is open. */
  breakdown: () => Section[];
  above?: ReactNode;
  below?: ReactNode;
  onReset?: () => void;
  onShare?: () => void;
}

export function ResultCard({ report, breakdown, above, below, onReset, onShare }: Props) {
  const width = useCardWidth();
  const [open, setOpen] = useState(false);
  const toggle = () => setOpen((was) => !was);
  const sections = open ? breakdown() : null;
  const deferred = useDeferredValue(report);
  const details = useContext(ScrolledContext) ? deferred : report;
  useAnnouncement(spokenResult(report));

  return (
    <Card style={styles.card}>
      {above}
      <Headline figure={report.headline} width={width} open={open} onToggle={toggle} />
      {below}
      <ReportDetails report={details} width={width} />
      {sections && <Breakdown sections={sections.length > 0 ? sections : EMPTY_BREAKDOWN} />}
      <View>
        <Hairline />
        <Inline spread>
          <Fold name="breakdown" label={CALCULATOR.breakdown} open={open} onToggle={toggle} />
          <Inline style={styles.actions}>
            {onShare && <Button name="share" label={CALCULATOR.share} onPress={onShare} />}
            {onReset && <Button name="reset" label={CALCULATOR.reset} onPress={onReset} />}
          </Inline>
        </Inline>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 }, actions: { columnGap: SPACE.l } });

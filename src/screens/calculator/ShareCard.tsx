import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { Breakdown } from '@/components/results/Breakdown';
import { Headline } from '@/components/results/Headline';
import { ReportDetails } from '@/components/results/ReportDetails';
import { captureImage } from '@/device/capture';
import { shareFileAt } from '@/device/files';
import { today, type CalendarDate } from '@/logic/dates/calendarDate';
import { SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { CALCULATOR } from '@/wording/calculator';
import { writtenDate } from '@/wording/dates';
import { knownSections, type Line, type Report } from '@/wording/report';

const WIDTH = 400;
export const SHARED_CHART_WIDTH = WIDTH - 4 * SPACE.l;
/** The phones draw a new view a frame or two after its layout. */
const SETTLE_MS = 100;

export interface Shared {
  title: string;
  trade: Line[];
  chart?: ReactNode;
  /** Where a published figure came from, and its notices. */
  source?: string;
  /** Shown in place of the page's. */
  report?: Report;
  /** The trade's day, where that is not today. */
  date?: CalendarDate;
}

interface Props extends Shared {
  name: string;
  report: Report;
  onFinished: () => void;
}

const unnamed = <Item extends object>(item: Item) => ({ ...item, id: undefined });

/** Composes the image behind the page, whatever that is scrolled to, and shares it once drawn. */
export function ShareCard({ name, title, trade, chart, source, report, date = today(), onFinished }: Props) {
  const styles = useStyles();
  const card = useRef<View>(null);

  const share = useEffectEvent(() =>
    captureImage(card.current!)
      .then((image) => shareFileAt(image, `${name}-${today()}.png`, 'image/png'))
      .catch(() => toast({ text: CALCULATOR.notShared, failed: true }))
      .finally(onFinished),
  );
  useEffect(() => {
    const timer = setTimeout(() => void share(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-hidden style={styles.behind}>
      <View ref={card} collapsable={false} testID="share-card" style={styles.image}>
        <Inline spread>
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {writtenDate(date)}
          </Text>
        </Inline>
        <Card>
          <Headline figure={unnamed(report.headline)} width={SHARED_CHART_WIDTH} />
          <ReportDetails
            report={{ ...report, figures: report.figures.map(unnamed) }}
            width={SHARED_CHART_WIDTH}
          />
          {chart}
          <Breakdown
            sections={knownSections({ heading: CALCULATOR.trade, lines: trade.map(unnamed), note: source })}
          />
        </Card>
        <Text variant="note" tone="secondary" align="center">
          {CALCULATOR.shareFooter}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ page }) => ({
  behind: { position: 'absolute', top: 0, left: 0 },
  title: { maxWidth: '100%' },
  image: { width: WIDTH, padding: SPACE.l, gap: SPACE.m, backgroundColor: page },
}));

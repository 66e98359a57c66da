import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { SlideIn } from '@/components/layout/SlideIn';
import { SlimResult } from '@/components/results/SlimResult';
import { CONTAINMENT } from '@/theme/containment';
import { themedStyles } from '@/theme/scheme';
import type { KeyFigure } from '@/wording/report';

/** How far the page scrolls before the large figure starts to leave. */
const FIGURE_TOP = 64;

/** Whether the large figure has scrolled away, and the slim bar stands in for it. */
export const ScrolledContext = createContext(false);

interface Props {
  headline: KeyFigure;
  /** Drawn where the page hides it. */
  behind?: ReactNode;
  children: ReactNode;
}

/** A page that starts with a large figure, and keeps it in sight in a slim bar. */
export function ResultPage({ headline, behind, children }: Props) {
  const styles = useStyles();
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      {behind}
      <Page
        style={[styles.page, CONTAINMENT.sealed]}
        scrollEventThrottle={16}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > FIGURE_TOP)}>
        <ScrolledContext value={scrolled}>{children}</ScrolledContext>
      </Page>
      {scrolled && (
        <SlideIn>
          <SlimResult figure={headline} />
        </SlideIn>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ page }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, backgroundColor: page },
}));

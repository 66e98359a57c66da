import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { toast, withdrawToast } from '@/components/feedback/toast';
import { Page } from '@/components/layout/Page';
import { SlideIn } from '@/components/layout/SlideIn';
import { SlimResult } from '@/components/results/SlimResult';
import type { Answer } from '@/logic/forms/calculator';
import type { Content } from '@/logic/records/calculation';
import { contentOf } from '@/logic/records/content';
import { desk, useDesk } from '@/state/drafts';
import { ask } from '@/state/questions';
import { CONTAINMENT } from '@/theme/containment';
import { SIZE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { BLOCKED_BREAKDOWN, CALCULATOR, RESET_QUESTION } from '@/wording/calculator';
import type { Help, Report, Section } from '@/wording/report';

import { TabHeader } from '../shell/TabHeader';
import { ProblemsContext, ScopeContext } from './formScope';
import { ResultCard } from './ResultCard';
import { saveToHistory } from './save';
import { SaveButton } from './SaveButton';
import { ShareCard, type Shared } from './ShareCard';
import type { Session } from './useCalculator';
import { useLatest } from './useLatest';

/** How far the page scrolls before the large figure starts to leave. */
const FIGURE_TOP = 64;

interface Props<Inputs, Result> {
  title: string;
  help: readonly Help[];
  session: Session<Inputs, Result>;
  report: Report;
  breakdown: (answer: Answer<Inputs, Result>) => Section[];
  share?: (answer: Answer<Inputs, Result>) => Shared | Promise<Shared>;
  aboveFigure?: ReactNode;
  belowFigure?: ReactNode;
  children: ReactNode;
}

/** What every calculator has: the result above its inputs, Save, Share, Reset and help. */
export function CalculatorPage<Inputs extends object, Result>(props: Props<Inputs, Result>) {
  const { title, help, session, report, breakdown, share, aboveFigure, belowFigure, children } = props;
  const { id, draftId, scope, answer, problems } = session;
  const styles = useStyles();
  const draftKept = useDesk(({ unstored }) => !unstored.includes(draftId));
  const [scrolled, setScrolled] = useState(false);
  const [sharing, setSharing] = useState<(Shared & { report: Report }) | null>(null);
  const latest = useLatest(props);

  function whenComplete(act: (content: Content, answer: Answer<Inputs, Result>) => unknown) {
    const { session: now } = latest();
    return now.submit(
      (valid) => {
        const complete = contentOf(id, valid);
        return complete ? act(complete, valid) : toast({ text: CALCULATOR.fillFirst, failed: true });
      },
      () => {
        toast({ text: CALCULATOR.fixFirst, failed: true });
        now.scope.inputs.get(Object.keys(now.problems)[0] ?? '')?.focus();
      },
    );
  }

  const save = () => whenComplete((content) => saveToHistory(draftId, content));

  const startSharing = () =>
    whenComplete(async (_, valid) => {
      const now = latest();
      setSharing({ ...(await now.share!(valid)), report: now.report });
    });

  async function reset() {
    if ((await ask(RESET_QUESTION)) !== 'confirm') return;
    withdrawToast(id);
    desk.discard(draftId);
  }

  return (
    <ScopeContext key={draftId} value={scope}>
      <ProblemsContext value={problems}>
        <TabHeader title={title} help={help} />
        <View style={styles.screen}>
          {sharing && <ShareCard {...sharing} name={id} onFinished={() => setSharing(null)} />}
          <Page
            style={[styles.page, CONTAINMENT.sealed]}
            contentContainerStyle={styles.content}
            scrollEventThrottle={16}
            onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > FIGURE_TOP)}>
            <ResultCard
              report={report}
              breakdown={() => (answer ? breakdown(answer) : BLOCKED_BREAKDOWN)}
              above={aboveFigure}
              below={belowFigure}
              onReset={reset}
              onShare={share && startSharing}
            />
            {!draftKept && <Notice tone="orange" text={CALCULATOR.draftNotKept} />}
            {children}
          </Page>
          {scrolled && (
            <SlideIn>
              <SlimResult figure={report.headline} />
            </SlideIn>
          )}
          <SaveButton onSave={save} />
        </View>
      </ProblemsContext>
    </ScopeContext>
  );
}

const useStyles = themedStyles(({ page }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, backgroundColor: page },
  content: { paddingBottom: SIZE.floatingRoom },
}));

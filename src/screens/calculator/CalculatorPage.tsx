import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { toast, withdrawToast } from '@/components/feedback/toast';
import { ActionBar } from '@/components/layout/ActionBar';
import { Inline } from '@/components/layout/Inline';
import { useLargeText } from '@/components/layout/useLargeText';
import type { Answer } from '@/logic/forms/calculator';
import type { Content } from '@/logic/records/calculation';
import { contentOf } from '@/logic/records/content';
import { desk, useDesk } from '@/state/drafts';
import { ask } from '@/state/questions';
import { BLOCKED_BREAKDOWN, CALCULATOR, RESET_QUESTION, shareWaitingText } from '@/wording/calculator';
import type { Help, Report, Section } from '@/wording/report';

import { TabHeader } from '../shell/TabHeader';
import { ProblemsContext, ScopeContext } from './formScope';
import { PageActions, SaveButton, type PageAction } from './PageActions';
import { ResultCard } from './ResultCard';
import { ResultPage } from './ResultPage';
import { saveToHistory } from './save';
import { ShareCard, type Shared } from './ShareCard';
import type { Session } from './useCalculator';
import { useLatest } from './useLatest';

interface Props<Inputs, Result> {
  title: string;
  help: readonly Help[];
  session: Session<Inputs, Result>;
  report: Report;
  breakdown: (answer: Answer<Inputs, Result>) => Section[];
  share?: (answer: Answer<Inputs, Result>) => Shared | Promise<Shared>;
  /** The input without which the trade is too incomplete to share, while it is blank. */
  shareWaitsFor?: string;
  actions?: readonly PageAction[];
  /** For work that stores each step by itself, and so has no Save and no Reset. */
  keepsItself?: boolean;
  aboveFigure?: ReactNode;
  belowFigure?: ReactNode;
  children: ReactNode;
}

/** What every calculator has: the result above its inputs, Save, Share, Reset and help. */
export function CalculatorPage<Inputs extends object, Result>(props: Props<Inputs, Result>) {
  const { title, help, session, report, breakdown, share, actions, keepsItself, children } = props;
  const { id, draftId, scope, answer, problems } = session;
  const draftKept = useDesk(({ unstored }) => !unstored.includes(draftId));
  const [sharing, setSharing] = useState<(Shared & { report: Report }) | null>(null);
  const latest = useLatest(props);
  // Large buttons would stack, and leave no page above the keyboard.
  const barIsFull = useLargeText();

  function whenValid(act: (answer: Answer<Inputs, Result>) => unknown) {
    const { session: now } = latest();
    return now.submit(act, () => {
      toast({ text: CALCULATOR.fixFirst, failed: true });
      now.scope.inputs.get(Object.keys(now.problems)[0] ?? '')?.focus();
    });
  }

  const whenComplete = (act: (content: Content, answer: Answer<Inputs, Result>) => unknown) =>
    whenValid((valid) => {
      const complete = contentOf(id, valid);
      return complete ? act(complete, valid) : toast({ text: CALCULATOR.fillFirst, failed: true });
    });

  const save = () => whenComplete((content) => saveToHistory(draftId, content));

  const startSharing = () =>
    whenComplete(async (_, valid) => {
      const now = latest();
      if (now.shareWaitsFor) toast({ text: shareWaitingText(now.shareWaitsFor), failed: true });
      else setSharing({ report: now.report, ...(await now.share!(valid)) });
    });

  async function reset() {
    if ((await ask(RESET_QUESTION)) !== 'confirm') return;
    withdrawToast(id);
    desk.discard(draftId);
  }

  const take = ({ needsAnswer, onPress }: PageAction) =>
    needsAnswer ? whenValid(() => onPress()) : onPress();
  const offered = actions && actions.length > 0 && <PageActions actions={actions} onPress={take} />;
  const inBar = !barIsFull && offered;

  return (
    <ScopeContext key={draftId} value={scope}>
      <ProblemsContext value={problems}>
        <TabHeader title={title} help={help} />
        <ResultPage
          headline={report.headline}
          behind={sharing && <ShareCard {...sharing} name={id} onFinished={() => setSharing(null)} />}>
          <ResultCard
            report={report}
            breakdown={() => (answer ? breakdown(answer) : BLOCKED_BREAKDOWN)}
            above={props.aboveFigure}
            below={props.belowFigure}
            onReset={keepsItself ? undefined : reset}
            onShare={share && startSharing}
          />
          {barIsFull && offered && <Inline>{offered}</Inline>}
          {!draftKept && <Notice tone="orange" text={CALCULATOR.draftNotKept} />}
          {children}
        </ResultPage>
        {(inBar || !keepsItself) && (
          <ActionBar>
            {inBar}
            {!keepsItself && <SaveButton onSave={save} />}
          </ActionBar>
        )}
      </ProblemsContext>
    </ScopeContext>
  );
}

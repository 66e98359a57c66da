import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { RateScale } from '@/components/charts/RateScale';
import { Text } from '@/components/controls/Text';
import { useToday } from '@/device/today';
import { benchmarks } from '@/logic/box/benchmarks';
import { boxCalculator } from '@/logic/box/calculator';
import { datingOf } from '@/logic/box/dating';
import { DEFAULT_INDEX, INDICES } from '@/logic/box/indices';
import type { BoxInputs as Inputs } from '@/logic/box/inputs';
import { referenceFor } from '@/logic/box/reference';
import type { Format } from '@/logic/numbers/format';
import { isStale } from '@/market/staleness';
import { useDesk } from '@/state/drafts';
import { FORMATS } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { boxBreakdown } from '@/wording/box/breakdown';
import { boxImage } from '@/wording/box/image';
import { rateScale, sourceNotice } from '@/wording/box/reference';
import { boxReport } from '@/wording/box/report';
import { BOX, BOX_HELP } from '@/wording/box/screen';
import type { BoxAnswer } from '@/wording/box/terms';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { FormatContext } from '../calculator/formScope';
import { SHARED_CHART_WIDTH } from '../calculator/ShareCard';
import { useCalculator } from '../calculator/useCalculator';
import { BoxInputs } from './BoxInputs';
import { HeldCard } from './HeldCard';
import { IndexChoice } from './IndexChoice';
import { ModeChoice } from './ModeChoice';
import { OrderCards } from './OrderCards';
import { QuotesCard } from './QuotesCard';
import { ReferenceCard } from './ReferenceCard';
import { useKeptFacts } from './useKeptFacts';
import { useLatestRates } from './useLatestRates';

/** The margin rate is the user's own affair, so an image leaves it out. */
function imageOf(answer: BoxAnswer, stale: boolean, format: Format) {
  const loan = answer.result.loan!;
  const { deal, ...image } = boxImage(answer, loan, stale, format);
  const scale = rateScale(
    deal,
    loan.terms.reference,
    benchmarks(answer.inputs, null, deal, loan.terms),
    format,
  );
  return { ...image, chart: scale && <RateScale {...scale} width={SHARED_CHART_WIDTH} /> };
}

export function BoxScreen() {
  // The rates feed the calculator, so the index is read ahead of it.
  const index = useDesk(
    ({ drafts, current }) =>
      (drafts[current.box]?.values as Pick<Inputs, 'index'> | undefined)?.index ?? DEFAULT_INDEX,
  );
  const { currency, reference: rateName } = INDICES[index];
  const format = FORMATS[currency];
  const today = useToday();
  const { rates, lookup } = useLatestRates(rateName, today);
  const now = useMemo(() => ({ today, latest: rates }), [today, rates]);
  const calculator = useMemo(() => boxCalculator(rates, today), [rates, today]);
  const session = useCalculator('box', calculator);
  const { values, inputs, answer } = session;
  const dating = datingOf(inputs, now);
  useKeptFacts(session, dating);

  const latest = rates[rateName];
  const stale = latest !== undefined && isStale(latest.fetchedAt, latest.effectiveDate, new Date());
  const reference = referenceFor(inputs, dating);
  const hasReference = reference !== null || (!answer && values.manualRefRate !== '');
  const notice = sourceNotice(reference, ...(answer?.result.quotes ?? []).map((quote) => quote.reference));
  const parts = { session, dating, now, format };

  return (
    <FormatContext value={format}>
      <CalculatorPage
        title={BOX.title}
        help={BOX_HELP}
        session={session}
        report={boxReport({ mode: values.mode, hasReference, stale }, answer, format)}
        breakdown={(valid) => boxBreakdown(valid, format)}
        share={(valid) => imageOf(valid, stale, format)}
        aboveFigure={<ModeChoice {...parts} />}>
        <HeldCard {...parts} />
        <IndexChoice index={index} edit={session.edit} />
        <BoxInputs {...parts} />
        <ReferenceCard {...parts} lookup={lookup} stale={stale} />
        <QuotesCard {...parts} />
        <OrderCards answer={answer} edit={session.edit} />
        {notice && (
          <Text variant="note" tone="secondary" testID="source-notice" style={styles.notice}>
            {notice}
          </Text>
        )}
      </CalculatorPage>
    </FormatContext>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACE.l } });

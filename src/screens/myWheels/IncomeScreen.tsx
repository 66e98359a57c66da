import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/layout/Page';
import { useToday } from '@/device/today';
import { incomeBook } from '@/logic/myWheels/income';
import { incomeView, latestMonth, openingMonth } from '@/logic/myWheels/incomeView';
import { monthOf, type Month } from '@/logic/myWheels/months';
import { format } from '@/state/format';
import { INCOME, INCOME_HELP, leftOutText, monthList, yearLines } from '@/wording/myWheels/income';

import { TabHeader } from '../shell/TabHeader';
import { EarnersCard, LinesCard, MonthCard } from './IncomeCards';
import { NoWheels } from './NoWheels';
import { useWheels } from './useWheels';
import { WheelChooser } from './WheelChooser';
import { YearCard } from './YearCard';

/** `?wheel=<record id>` opens it on one wheel, which may be a what-if. */
export function IncomeScreen() {
  const { status, counted, uncounted } = useWheels();
  const thisMonth = monthOf(useToday());
  const [wheelId, setWheelId] = useState(useLocalSearchParams<{ wheel?: string }>().wheel ?? null);
  const [picked, setPicked] = useState<Month | null>(null);

  const records = [...counted, ...uncounted.map(({ record }) => record)];
  const chosen = records.find(({ id }) => id === wheelId) ?? null;
  const book = incomeBook(chosen ? [chosen] : counted);
  const opening = openingMonth(book, chosen ? latestMonth(book, thisMonth) : thisMonth);
  const view = incomeView(book, picked ?? opening, thisMonth);
  const leftOut = leftOutText(book);

  function show(id: string | null, month: Month | null = null) {
    setWheelId(id);
    setPicked(month);
  }

  // The key starts the page at its top for another wheel.
  return (
    <Page key={wheelId}>
      <TabHeader title={INCOME.title} help={INCOME_HELP} />
      {status !== 'ready' || records.length === 0 ? (
        <NoWheels />
      ) : (
        <>
          {records.length > 1 && <WheelChooser records={records} chosen={chosen} onChoose={show} />}
          {leftOut && <Notice tone="orange" testID="income-leftOut" text={leftOut} />}
          <YearCard view={view} onMonth={setPicked} />
          <MonthCard view={view} onMonth={setPicked} />
          {!chosen && counted.length > 1 && (
            <EarnersCard view={view} onWheel={(id) => show(id, view.month)} />
          )}
          <LinesCard {...monthList(view, format)} />
          <LinesCard heading={INCOME.allYears} lines={yearLines(book, format)} />
        </>
      )}
    </Page>
  );
}

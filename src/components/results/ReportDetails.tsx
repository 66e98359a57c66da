import type { Report } from '@/wording/report';

import { Text } from '../controls/Text';
import { Notice } from '../feedback/Notice';
import { FigureGrid } from './FigureGrid';
import { VerdictBadge } from './VerdictBadge';

/** All of a report but its headline. */
export function ReportDetails({ report, width }: { report: Report; width: number }) {
  const { verdict, figures, footnote, remarks } = report;
  return (
    <>
      {verdict && <VerdictBadge {...verdict} />}
      {figures.length > 0 && <FigureGrid figures={figures} width={width} />}
      {footnote && (
        <Text
          variant="note"
          tone={footnote.tone}
          align="center"
          testID={footnote.id && `result-${footnote.id}`}>
          {footnote.text}
        </Text>
      )}
      {remarks.map(({ id, text, tone }) => (
        <Notice key={id} text={text} tone={tone} testID={`result-${id}`} />
      ))}
    </>
  );
}

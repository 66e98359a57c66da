import type { Remark, Report } from '@/wording/report';

import { Text } from '../controls/Text';
import { Notice } from '../feedback/Notice';
import { FigureGrid } from './FigureGrid';
import { VerdictBadge } from './VerdictBadge';

const Footnote = ({ id, text, tone }: Remark) => (
  <Text variant="note" tone={tone} align="center" testID={id && `result-${id}`}>
    {text}
  </Text>
);

/** All of a report but its headline. */
export function ReportDetails({ report, width }: { report: Report; width: number }) {
  const { verdict, figures, footnote, remarks } = report;
  return (
    <>
      {verdict && <VerdictBadge {...verdict} />}
      {figures.length > 0 && <FigureGrid figures={figures} width={width} />}
      {footnote && <Footnote {...footnote} />}
      {remarks.map(({ id, text, tone }) => (
        <Notice key={id} text={text} tone={tone} testID={`result-${id}`} />
      ))}
    </>
  );
}

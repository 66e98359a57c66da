import { useDeferredValue } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { copyText } from '@/components/feedback/copyText';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Hairline } from '@/components/layout/Hairline';
import { LineItem } from '@/components/results/LineItem';
import { Table } from '@/components/results/Table';
import type { Loan } from '@/logic/box/calculator';
import { withExpiry, withTicket } from '@/logic/box/edits';
import { nearestListed } from '@/logic/box/expiries';
import { isNear } from '@/logic/box/fit';
import { INDICES } from '@/logic/box/indices';
import type { Order } from '@/logic/box/order';
import type { Format } from '@/logic/numbers/format';
import { FORMATS } from '@/state/format';
import {
  amountLine,
  closerLabel,
  ladderRows,
  nearestExpiryLabel,
  NO_ORDER,
  ORDER,
  orderNote,
  orderWords,
  resizeLabel,
} from '@/wording/box/order';
import type { BoxAnswer } from '@/wording/box/terms';

import type { BoxSession } from './session';

interface Props {
  answer: BoxAnswer;
  loan: Loan;
  format: Format;
  edit: BoxSession['edit'];
}

/** How the order stands to the amount wanted, and the one tap that brings it closer. */
function Amount({ answer: { inputs }, loan: { ticket, closer }, format, edit }: Props) {
  if (inputs.amountWanted === null) return null;
  const { needed, contracts } = ticket;
  return (
    <>
      <LineItem {...amountLine(inputs.amountWanted, ticket, format)} />
      {inputs.sizeBy === 'contracts' && needed !== contracts && !isNear(ticket, inputs.amountWanted) && (
        <Button
          name="useContracts"
          look="tinted"
          label={resizeLabel(needed, format)}
          onPress={() => edit(() => ({ sizeBy: 'amount' }))}
        />
      )}
      {closer && (
        <Button
          name="useStrikes"
          look="tinted"
          label={closerLabel(closer, format)}
          onPress={() => edit((values) => withTicket(values, closer, format))}
        />
      )}
    </>
  );
}

function Ticket({ order, ...props }: Props & { order: Order }) {
  const { answer, loan, format, edit } = props;
  const { summary, cautions, root, legs, limit, filled, text } = orderWords(answer, loan, order, format);
  const { term } = loan.terms;
  const nearest = term.settles ? null : nearestListed(answer.inputs.index, term.tradeDate, term.days).date;
  return (
    <>
      <Text variant="rowTitle" testID="result-order">
        {summary}
      </Text>
      {cautions !== '' && <Notice tone="orange" text={cautions} testID="result-orderCaution" />}
      {nearest && (
        <Button
          name="useExpiry"
          look="tinted"
          label={nearestExpiryLabel(nearest)}
          onPress={() => edit(() => withExpiry(nearest))}
        />
      )}
      {legs.map((leg, index) => (
        <LineItem key={index} {...leg} />
      ))}
      <Text variant="note" tone="secondary">
        {root}
      </Text>
      <Hairline />
      <LineItem {...limit} />
      {filled.map((line, index) => (
        <LineItem key={index} {...line} />
      ))}
      <Amount {...props} />
      <Button
        name="copyOrder"
        look="tinted"
        icon="copy-outline"
        label={ORDER.copy}
        onPress={() => copyText(text, ORDER.copied)}
      />
    </>
  );
}

function Cards({ answer, edit }: Pick<Props, 'answer' | 'edit'>) {
  const { inputs, result } = answer;
  if (!result.loan) return null;
  const { order } = result.loan;
  const format = FORMATS[INDICES[inputs.index].currency];
  const props = { answer, loan: result.loan, format, edit };

  if (typeof order === 'string') {
    return (
      <Card heading={ORDER.heading}>
        <Notice tone="orange" text={NO_ORDER[order]} testID="result-noOrder" />
        {order === 'aboveAmount' && <Amount {...props} />}
      </Card>
    );
  }
  return (
    <>
      <Card heading={result.loan.held ? ORDER.opening : ORDER.heading} note={orderNote(inputs)}>
        <Ticket {...props} order={order} />
      </Card>
      {order.ladder.length > 0 && (
        <Card rows heading={ORDER.ladder}>
          <Table columns={ORDER.ladderColumns} rows={ladderRows(order, format)} />
        </Card>
      )}
    </>
  );
}

export function OrderCards({ answer, edit }: { answer: BoxAnswer | null; edit: Props['edit'] }) {
  const drawn = useDeferredValue(answer);
  return drawn && <Cards answer={drawn} edit={edit} />;
}

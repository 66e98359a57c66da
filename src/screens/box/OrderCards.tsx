import { setStringAsync } from 'expo-clipboard';
import { useDeferredValue } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { Hairline } from '@/components/layout/Hairline';
import { LineItem } from '@/components/results/LineItem';
import { Table } from '@/components/results/Table';
import { useToday } from '@/device/today';
import { expiryOf } from '@/logic/box/expiries';
import { INDICES } from '@/logic/box/indices';
import { FORMATS } from '@/state/format';
import { amountLine, ladderNote, ladderRows, ORDER, orderWords, resizeLabel } from '@/wording/box/order';
import type { BoxAnswer } from '@/wording/box/report';

import { useScope } from '../calculator/formScope';

async function copy(text: string) {
  const copied = await setStringAsync(text).catch(() => false);
  toast({ text: copied ? ORDER.copied : ORDER.notCopied, failed: !copied });
}

export function OrderCards({ answer }: { answer: BoxAnswer | null }) {
  const drawn = useDeferredValue(answer);
  const today = useToday();
  const { setValue } = useScope();
  if (!drawn?.result.order) return null;

  const { inputs } = drawn;
  const { order } = drawn.result;
  const format = FORMATS[INDICES[inputs.index].currency];
  const expiry = expiryOf(inputs, today)?.date ?? null;
  const needed = order.forAmount === 'none' ? undefined : order.forAmount?.contracts;
  const { summary, legs, limit, text } = orderWords(inputs, order, expiry, format);
  return (
    <>
      {order.ladder.length > 0 && (
        <Card rows heading={ORDER.ladder} note={ladderNote(inputs)}>
          <Table columns={ORDER.ladderColumns} rows={ladderRows(order, format)} />
        </Card>
      )}
      <Card heading={ORDER.heading}>
        <Text variant="rowTitle">{summary}</Text>
        {legs.map((leg, index) => (
          <LineItem key={index} {...leg} />
        ))}
        <Hairline />
        <LineItem {...limit} />
        {order.forAmount && <LineItem {...amountLine(inputs, order.forAmount, format)} />}
        {needed && !needed.eq(inputs.contracts ?? 1) && (
          <Button
            name="useContracts"
            look="tinted"
            label={resizeLabel(needed, format)}
            onPress={() => setValue('contracts', format.number(needed))}
          />
        )}
        <Button
          name="copyOrder"
          look="tinted"
          icon="copy-outline"
          label={ORDER.copy}
          onPress={() => copy(text)}
        />
      </Card>
    </>
  );
}

import type { ReactNode } from 'react';

import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { datesSettlePrice, pricePrecedes } from '@/logic/wheel/splits';
import { eventsOf } from '@/logic/wheel/trades';
import { format } from '@/state/format';
import { allText, ENTRY_FIELDS, ENTRY_NOTES, splitPriceQuestion } from '@/wording/wheel/entries';

import { useScope } from '../../calculator/formScope';
import { NumberRow } from '../../calculator/NumberRow';
import { FeeFields } from './FeeFields';
import type { EntryPlace } from './place';
import { Question } from './Question';

function SplitPrice({ played: { inputs }, row: { entry, index }, price }: EntryPlace & { price: number }) {
  const { setValue } = useScope();
  const question = splitPriceQuestion(price, format);
  return (
    <Question label={question.label}>
      <Choice
        name={`cycles.${index}.priceSide`}
        {...question}
        value={pricePrecedes(entry, inputs) ? 'before' : 'after'}
        onChange={(side) => setValue(`cycles.${index}.priceBefore`, side === 'before' ? price : 0)}
      />
    </Question>
  );
}

/** The fields of an entry that is no option. */
export function OtherFields({ dateRow, ...place }: EntryPlace & { dateRow: ReactNode }) {
  const { played, row, typed } = place;
  const { type } = typed;
  const path = `cycles.${row.index}`;
  const price = played.inputs.underlyingPrice;
  const held = type !== 'purchase' && eventsOf(row, played.result.events)[0]?.quantity;
  // A dividend is by the share or a total, and the first of the two that is typed hides the other.
  const byShare = type === 'dividend' && (typed.amount === '' || typed.price !== '');
  const asTotal = type === 'dividend' && (typed.price === '' || typed.amount !== '');
  const trade = type === 'purchase' || type === 'sale';
  return (
    <Card rows note={ENTRY_NOTES[type]}>
      {(trade || byShare) && (
        <NumberRow path={`${path}.price`} {...ENTRY_FIELDS[trade ? 'price' : 'dividend']} />
      )}
      {(trade || byShare || typed.shares !== '') && (
        <NumberRow
          path={`${path}.shares`}
          {...ENTRY_FIELDS.shares}
          placeholder={held ? allText(held, format) : undefined}
        />
      )}
      {(asTotal || type === 'cash') && (
        <NumberRow path={`${path}.amount`} {...ENTRY_FIELDS[asTotal ? 'dividendTotal' : 'amount']} />
      )}
      {type === 'split' && <NumberRow path={`${path}.splitFrom`} {...ENTRY_FIELDS.splitFrom} />}
      {type === 'split' && <NumberRow path={`${path}.splitTo`} {...ENTRY_FIELDS.splitTo} />}
      {type === 'split' && price !== null && !datesSettlePrice(row.entry, played.inputs) && (
        <SplitPrice {...place} price={price} />
      )}
      {(trade || type === 'dividend' || typed.fees !== '') && (
        <FeeFields owner={path} fee={typed} forOption={false} />
      )}
      {dateRow}
    </Card>
  );
}

import type { ReactNode } from 'react';

import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { heldFromTheStart } from '@/logic/wheel/basis';
import { isBought } from '@/logic/wheel/inputs';
import { rowInDoubt } from '@/logic/wheel/order';
import { partPath, type Part } from '@/logic/wheel/rows';
import { format } from '@/state/format';
import { FIELDS } from '@/wording/calculator';
import { allText, ENTRY_FIELDS, LOT, OVERLAP } from '@/wording/wheel/entries';

import { ChoiceField } from '../../calculator/ChoiceField';
import { useScope } from '../../calculator/formScope';
import { NumberRow } from '../../calculator/NumberRow';
import { nameOf } from '../fieldNames';
import { ClosingDate } from './dates';
import { FeeFields } from './FeeFields';
import type { EntryPlace } from './place';
import { Question } from './Question';

interface Props extends EntryPlace {
  part: Part;
  heading?: string;
  /** The choice of outcome, where the step that opened the sheet has not made it. */
  kindChoice?: ReactNode;
}

/** How some of an option's contracts ended. */
export function OutcomeFields({ heading, kindChoice, part, ...place }: Props) {
  const { setValue } = useScope();
  const { played, row } = place;
  const { inputs, result, problems } = played;
  const { kind } = part;
  const typed = place.typed.outcomes[part.outcomeIndex!]!;
  const field = (name: string) => {
    const path = partPath({ row, part }, name);
    return { path, name: nameOf(path) };
  };
  const basisInDoubt = inputs.costBasis !== null && !heldFromTheStart(result.rows);
  const next = kindChoice ? rowInDoubt(result.rows, { row, part }) : null;
  const order = (side: 'before' | 'after') => {
    setValue(field('after').path, side === 'after' ? next!.entry.key : 0);
    setValue(field('ordered').path, side === 'after');
  };

  // A field that this kind does not use stays in sight while it holds something that counts, or that blocks the results.
  return (
    <Card rows heading={heading}>
      {kindChoice}
      {(kind === 'boughtBack' || field('buyback').path in problems) && (
        <NumberRow {...field('buyback')} {...ENTRY_FIELDS[isBought(row.entry) ? 'soldAt' : 'buyback']} />
      )}
      {kind === 'assigned' && row.entry.type === 'put' && basisInDoubt && (
        <Question label={LOT.label}>
          <ChoiceField {...field('lot')} look="chips" {...LOT} />
        </Question>
      )}
      <NumberRow
        {...field('contracts')}
        {...FIELDS.contracts}
        placeholder={allText(part.contracts, format)}
      />
      {(kind === 'boughtBack' || kind === 'assigned' || typed.fees !== '') && (
        <FeeFields owner={`cycles.${row.index}.outcomes.${part.outcomeIndex}`} fee={typed} forOption />
      )}
      {kind !== 'open' && <ClosingDate {...place} part={part} />}
      {next && (
        <Question label={OVERLAP.label}>
          <Choice
            name={field('after').name}
            {...OVERLAP}
            value={part.lastRow > result.rows.indexOf(row) ? 'after' : 'before'}
            onChange={order}
          />
        </Question>
      )}
    </Card>
  );
}

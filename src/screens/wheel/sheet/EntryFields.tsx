import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { isCycle } from '@/logic/wheel/inputs';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { ENTRY_FIELDS } from '@/wording/wheel/entries';

import { NumberRow } from '../../calculator/NumberRow';
import type { EntryPlace } from './place';

interface Props extends EntryPlace {
  heading?: string;
  dateRow: ReactNode;
}

/** An entry's own fields: the sale of an option, a dividend or a share trade. */
export function EntryFields({ values, index, heading, dateRow }: Props) {
  const entry = values.cycles[index]!;
  const path = `cycles.${index}` as const;
  const cycle = isCycle(entry);
  return (
    <Card rows heading={heading}>
      {cycle && <NumberRow path={`${path}.strike`} {...FIELDS.strike} />}
      {cycle && <NumberRow path={`${path}.premium`} {...FIELDS.premium} />}
      {cycle && <NumberRow path={`${path}.contracts`} {...FIELDS.contracts} placeholder={values.contracts} />}
      {!cycle && (
        <NumberRow
          path={`${path}.price`}
          {...ENTRY_FIELDS[entry.type === 'dividend' ? 'dividend' : 'price']}
        />
      )}
      {!cycle && (
        <NumberRow
          path={`${path}.shares`}
          {...ENTRY_FIELDS.shares}
          placeholder={entry.type === 'purchase' ? undefined : ENTRY_FIELDS.allHeld}
        />
      )}
      <NumberRow path={`${path}.fees`} {...FIELDS.fees} placeholder={CALCULATOR.none} />
      {dateRow}
    </Card>
  );
}

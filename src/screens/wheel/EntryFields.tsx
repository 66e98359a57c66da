import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import type { TypedEntry } from '@/logic/wheel/edits';
import { isCycle } from '@/logic/wheel/inputs';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { ENTRY_FIELDS } from '@/wording/wheel/entries';

import { NumberRow } from '../calculator/NumberRow';

interface Props {
  index: number;
  entry: TypedEntry;
  wheelContracts: string;
  heading?: string;
  dateRow: ReactNode;
}

/** An entry's own fields: the sale of an option, a dividend or a share trade. */
export function EntryFields({ index, entry, wheelContracts, heading, dateRow }: Props) {
  const path = `cycles.${index}` as const;
  const cycle = isCycle(entry);
  return (
    <Card rows heading={heading}>
      {cycle && <NumberRow path={`${path}.strike`} {...FIELDS.strike} />}
      {cycle && <NumberRow path={`${path}.premium`} {...FIELDS.premium} />}
      {cycle && <NumberRow path={`${path}.contracts`} {...FIELDS.contracts} placeholder={wheelContracts} />}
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

import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { format } from '@/state/format';
import { FIELDS } from '@/wording/calculator';
import { contractsHint, ENTRY_NOTES } from '@/wording/wheel/entries';

import { NumberRow } from '../../calculator/NumberRow';
import { ExpiryDate } from './dates';
import { FeeFields } from './FeeFields';
import type { EntryPlace } from './place';

/** The opening of an option. In a roll, its date is with the buyback. */
export function OptionFields({
  heading,
  dateRow,
  ...place
}: EntryPlace & { heading?: string; dateRow?: ReactNode }) {
  const { row, typed } = place;
  const path = `cycles.${row.index}`;
  return (
    <Card rows heading={heading} note={ENTRY_NOTES[typed.type]}>
      <NumberRow path={`${path}.strike`} {...FIELDS.strike} />
      <NumberRow path={`${path}.premium`} {...FIELDS.premium} />
      <NumberRow
        path={`${path}.contracts`}
        {...FIELDS.contracts}
        hint={contractsHint(row)}
        placeholder={format.number(row.contracts)}
      />
      <FeeFields owner={path} fee={typed} forOption />
      {dateRow}
      <ExpiryDate {...place} />
    </Card>
  );
}

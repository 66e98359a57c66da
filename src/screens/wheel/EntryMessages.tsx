import type { Need } from '@/logic/wheel/ledger';
import { LOT, NEEDS } from '@/wording/wheel/entries';

import { ChoiceField } from '../calculator/ChoiceField';
import { FieldMessage } from '../calculator/FieldMessage';
import { FieldNote } from '../calculator/FieldNote';
import { nameOf } from './fieldNames';

interface Props {
  index: number;
  faults: string[];
  need: Need | undefined;
  /** The outcome whose shares are in question. */
  lotPath: string | undefined;
}

export function EntryMessages({ index, faults, need, lotPath }: Props) {
  const needed = need && NEEDS[need];
  return (
    <>
      {faults.map((path) => (
        <FieldMessage key={path} path={path} name={nameOf(path)} />
      ))}
      {needed && <FieldNote text={needed} tone="orange" testID={`result-cycles.${index}.need`} />}
      {lotPath && <ChoiceField path={lotPath} name={nameOf(lotPath)} look="chips" underRow {...LOT} />}
    </>
  );
}

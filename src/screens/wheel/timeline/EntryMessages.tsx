import { LOT } from '@/wording/wheel/entries';

import { ChoiceField } from '../../calculator/ChoiceField';
import { FieldMessage } from '../../calculator/FieldMessage';
import { FieldNote } from '../../calculator/FieldNote';
import { nameOf } from '../fieldNames';

interface Props {
  index: number;
  /** The paths of its fields that have a problem. */
  faults: string[];
  note: string | null;
  /** The outcome whose shares are in question. */
  lotPath: string | undefined;
}

export function EntryMessages({ index, faults, note, lotPath }: Props) {
  return (
    <>
      {faults.map((path) => (
        <FieldMessage key={path} path={path} name={nameOf(path)} />
      ))}
      {note && <FieldNote text={note} tone="orange" testID={`result-cycles.${index}.need`} />}
      {lotPath && <ChoiceField path={lotPath} name={nameOf(lotPath)} look="chips" underRow {...LOT} />}
    </>
  );
}

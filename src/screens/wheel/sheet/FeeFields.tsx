import type { Fee } from '@/logic/wheel/edits';
import { CALCULATOR } from '@/wording/calculator';
import { FEE_UNIT } from '@/wording/fees';
import { FEES } from '@/wording/wheel/entries';

import { ChoiceField } from '../../calculator/ChoiceField';
import { NumberRow } from '../../calculator/NumberRow';
import { nameOf } from '../fieldNames';

interface Props {
  /** The entry or the outcome that the fees belong to. */
  owner: string;
  fee: Fee<string>;
  forOption: boolean;
}

export function FeeFields({ owner, fee: { fees, feeUnit }, forOption }: Props) {
  const [path, unitPath] = [`${owner}.fees`, `${owner}.feeUnit`];
  return (
    <NumberRow
      path={path}
      name={nameOf(path)}
      label={FEES.label}
      hint={FEES.hints[feeUnit]}
      placeholder={CALCULATOR.none}>
      {forOption && (fees !== '' || feeUnit !== 'total') && (
        <ChoiceField path={unitPath} name={nameOf(unitPath)} underRow {...FEE_UNIT} />
      )}
    </NumberRow>
  );
}

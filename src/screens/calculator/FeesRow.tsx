import { useContext, type ReactNode } from 'react';

import type { FeeUnit } from '@/logic/forms/fees';
import { CALCULATOR } from '@/wording/calculator';
import { FEE_UNIT, feesField } from '@/wording/fees';

import { ChoiceField } from './ChoiceField';
import { FieldNote } from './FieldNote';
import { FormatContext, useField } from './formScope';
import { NumberRow } from './NumberRow';

/** A form's `fees` and `feeUnit`. The note is for what the fees come to. */
export function FeesRow({ note, children }: { note?: string; children?: ReactNode }) {
  const unit = useField<FeeUnit>('feeUnit').value ?? 'total';
  const format = useContext(FormatContext);
  return (
    <NumberRow path="fees" {...feesField(unit, format)} placeholder={CALCULATOR.none}>
      <ChoiceField path="feeUnit" {...FEE_UNIT} underRow />
      {note && <FieldNote text={note} testID="result-feesTotal" />}
      {children}
    </NumberRow>
  );
}

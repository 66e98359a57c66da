import { memo, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { InputRow } from '@/components/controls/InputRow';
import { allowsNegative, withSignFlipped } from '@/logic/forms/fields';
import { ruleAt } from '@/logic/forms/limits';
import { CALCULATOR, fieldName } from '@/wording/calculator';

import { FieldMessage } from './FieldMessage';
import { FieldNote } from './FieldNote';
import { useScope } from './formScope';
import { NumberInput, type NumberInputProps } from './NumberInput';

interface Props extends NumberInputProps {
  hint?: string;
  note?: string;
  children?: ReactNode;
}

/** A labelled number field, with its message and any shortcuts underneath. */
export const NumberRow = memo(function NumberRow({ label, hint, note, children, ...input }: Props) {
  const { getValues, setValue, limits } = useScope();
  const { path, name = path } = input;
  const signed = allowsNegative(ruleAt(limits, path));
  const below = (
    <>
      <FieldMessage path={path} name={name} />
      {note && <FieldNote text={note} />}
      {children}
    </>
  );
  return (
    <InputRow label={label} hint={hint} wide={signed} below={below}>
      {signed && (
        // A decimal keypad has no minus key.
        <Button
          name={`${name}.sign`}
          label={CALCULATOR.flipSign}
          symbol="+/−"
          onPress={() => setValue(path, withSignFlipped(getValues(path)))}
        />
      )}
      <NumberInput {...input} label={fieldName(label, hint)} />
    </InputRow>
  );
});

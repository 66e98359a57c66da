import { useRef } from 'react';

import { AmountInput } from '@/components/controls/AmountInput';
import { ruleOf, tidyField, type FieldPath } from '@/logic/forms/fields';
import { editFormatted, parseNumber } from '@/logic/numbers/parse';
import { format } from '@/state/format';

import { inFieldOrder, useField, useScope } from './formScope';

export interface NumberInputProps {
  path: FieldPath;
  /** The name in test ids, where it is not the path. */
  name?: string;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
}

export function NumberInput({ path, name = path, ...rest }: NumberInputProps) {
  const scope = useScope();
  const { value = '', set, problem } = useField<string>(path);
  const rule = ruleOf(path);
  const typed = useRef<string | null>(null);
  const tidied = () => tidyField(value, rule, format.separators, format);

  const change = (text: string) => {
    // A restored draft can hold text as it was typed, whose marks are the user's own.
    const readable = typeof parseNumber(value, format.separators, rule.kind) === 'number';
    const writtenByApp = value !== typed.current && readable && value === tidied();
    typed.current = writtenByApp ? editFormatted(value, text, format.separators) : text;
    set(typed.current);
  };
  const tidy = () => {
    typed.current = null;
    const text = tidied();
    if (text !== value) set(text);
  };

  return (
    <AmountInput
      {...inFieldOrder(scope, path)}
      {...rest}
      name={name}
      value={value}
      invalid={problem !== undefined}
      whole={rule.whole}
      onChangeText={change}
      onBlur={tidy}
    />
  );
}

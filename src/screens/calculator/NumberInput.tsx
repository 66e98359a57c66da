import { useState } from 'react';

import { AmountInput } from '@/components/controls/AmountInput';
import { tidyField } from '@/logic/forms/fields';
import { ruleAt } from '@/logic/forms/limits';
import { parseNumber } from '@/logic/numbers/parse';
import { format } from '@/state/format';

import { inFieldOrder, useField, useScope } from './formScope';

export interface NumberInputProps {
  path: string;
  /** The name in test ids, where it is not the path. */
  name?: string;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Text that the app works out, shown in place of the form's. Typing replaces it. */
  derived?: string;
  /** Called when the user, and not the app, changes the text. */
  onType?: () => void;
}

export function NumberInput({ path, name = path, derived, onType, ...rest }: NumberInputProps) {
  const scope = useScope();
  const { value: own = '', set, problem } = useField<string>(path);
  const value = derived ?? own;
  const rule = ruleAt(scope.limits, path);
  const [typed, setTyped] = useState<string | null>(null);
  const tidied = () => tidyField(value, rule, format.separators, format);
  // A restored draft can hold text as it was typed, whose marks are the user's own.
  const writtenByApp =
    value !== typed &&
    typeof parseNumber(value, format.separators, rule.kind) === 'number' &&
    value === tidied();

  const change = (text: string) => {
    setTyped(text);
    set(text);
    onType?.();
  };
  const tidy = () => {
    setTyped(null);
    const text = tidied();
    if (derived === undefined && text !== value) set(text);
  };

  return (
    <AmountInput
      {...inFieldOrder(scope, path)}
      {...rest}
      name={name}
      value={value}
      invalid={problem !== undefined}
      whole={rule.whole}
      formattedWith={writtenByApp ? format.separators : undefined}
      onChangeText={change}
      onBlur={tidy}
    />
  );
}

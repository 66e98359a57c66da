import { useState } from 'react';

import { AmountInput } from '@/components/controls/AmountInput';
import { InputRow } from '@/components/controls/InputRow';
import { FieldError } from '@/components/feedback/FieldError';
import { COUNT, PRICE, readField, writeField } from '@/logic/forms/fields';
import { FIRST_PREFERENCES } from '@/logic/preferences';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { problemText } from '@/wording/problems';
import { DEFAULT_FIELDS } from '@/wording/settings';

import { keepSetting } from './keepSetting';

const RULES = { defaultFees: PRICE, defaultContracts: COUNT };

/** Keeps each valid value as it is typed. Text that is refused stays on screen and changes nothing. */
export function DefaultField({ name }: { name: keyof typeof RULES }) {
  const rule = RULES[name];
  const kept = useStoredSettings((settings) => settings[name]);
  const [typed, setTyped] = useState<string | null>(null);
  const [before, setBefore] = useState(kept);
  const read = (text: string) => readField(text, rule, format.separators);

  const text = typed ?? writeField(kept, rule, format);
  const value = read(text);
  const problem = typeof value === 'object' ? value : null;
  const { label, hint } = DEFAULT_FIELDS[name];

  function edit(next: string) {
    const nextValue = read(next) ?? FIRST_PREFERENCES[name];
    if (typed === null) setBefore(kept);
    setTyped(next);
    // On the way to "2.5" contracts lies a valid "2", which must not be what stays.
    keepSetting({ [name]: typeof nextValue === 'number' ? nextValue : typed === null ? kept : before });
  }

  return (
    <InputRow
      label={label}
      hint={hint}
      below={problem && <FieldError name={name} message={problemText(problem, format)} />}>
      <AmountInput
        name={name}
        label={label}
        value={text}
        invalid={problem !== null}
        whole={rule.whole}
        selectTextOnFocus
        returnKeyType="done"
        formattedWith={typed === null ? format.separators : undefined}
        onChangeText={edit}
        onBlur={() => !problem && setTyped(null)}
      />
    </InputRow>
  );
}

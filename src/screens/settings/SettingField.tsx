import { useState, type ReactNode } from 'react';

import { AmountInput } from '@/components/controls/AmountInput';
import { InputRow } from '@/components/controls/InputRow';
import { FieldError } from '@/components/feedback/FieldError';
import { readField, writeField, type FieldRule } from '@/logic/forms/fields';
import { FIRST_PREFERENCES, type Preferences } from '@/logic/preferences';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { problemText } from '@/wording/problems';

import { keepSetting } from './keepSetting';

interface Props {
  name: {
    [Name in keyof Preferences]: Preferences[Name] extends number | null ? Name : never;
  }[keyof Preferences];
  /** The name in test ids, where it is not the setting's. */
  id?: string;
  rule: FieldRule;
  label: string;
  hint?: string;
  placeholder?: string;
  /** Goes under the row. */
  children?: ReactNode;
}

/** Keeps each valid value as it is typed. Text that is refused stays on screen and changes nothing. */
export function SettingField({ name, id = name, rule, label, hint, placeholder, children }: Props) {
  const kept = useStoredSettings((settings) => settings[name]);
  const [typed, setTyped] = useState<string | null>(null);
  const [before, setBefore] = useState(kept);
  const read = (text: string) => readField(text, rule, format.separators);

  const text = typed ?? writeField(kept, rule, format);
  const value = read(text);
  const problem = typeof value === 'object' ? value : null;

  function edit(next: string) {
    const nextValue = read(next) ?? FIRST_PREFERENCES[name];
    const refused = nextValue !== null && typeof nextValue === 'object';
    if (typed === null) setBefore(kept);
    setTyped(next);
    // On the way to "2.5" contracts lies a valid "2", which must not be what stays.
    keepSetting({ [name]: refused ? (typed === null ? kept : before) : nextValue });
  }

  return (
    <InputRow
      label={label}
      hint={hint}
      below={
        <>
          {problem && <FieldError name={id} message={problemText(problem, format)} />}
          {children}
        </>
      }>
      <AmountInput
        name={id}
        placeholder={placeholder}
        label={label}
        value={text}
        invalid={problem !== null}
        whole={rule.whole}
        returnKeyType="done"
        formattedWith={typed === null ? format.separators : undefined}
        onChangeText={edit}
        onBlur={() => !problem && setTyped(null)}
      />
    </InputRow>
  );
}

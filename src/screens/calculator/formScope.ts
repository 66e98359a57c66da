import { createContext, useContext } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { Problems } from '@/logic/forms/problem';
import type { Format } from '@/logic/numbers/format';
import { format } from '@/state/format';

/** What a calculator's fields share. It stays the same object for one piece of work. */
export interface FormScope extends Pick<UseFormReturn<FieldValues>, 'control' | 'getValues' | 'setValue'> {
  /** The calculator's `limits`. */
  limits: object;
  /** The mounted text inputs, by field path. */
  inputs: Map<string, TextInput>;
}

export const ScopeContext = createContext<FormScope | null>(null);
export const ProblemsContext = createContext<Problems>({});
/** Words a field's problem in the calculator's own currency. */
export const FormatContext = createContext<Format>(format);

export const useScope = (): FormScope => useContext(ScopeContext)!;

export function useField<Value>(path: string) {
  const { control, setValue } = useScope();
  const value = useWatch({ control, name: path, exact: true }) as Value | undefined;
  const problem = useContext(ProblemsContext)[path];
  return { value, set: (next: Value) => setValue(path, next), problem };
}

const DOCUMENT_POSITION_FOLLOWING = 4;

const precedes = (a: TextInput, b: TextInput) =>
  ((a as unknown as Node).compareDocumentPosition(b as unknown as Node) & DOCUMENT_POSITION_FOLLOWING) !== 0;

/** Moves to the next field on the screen, or puts the keyboard away after the last. */
function focusAfter({ inputs }: FormScope, path: string) {
  const current = inputs.get(path);
  if (!current) return;
  const [next] = [...inputs.values()]
    .filter((input) => precedes(current, input))
    .sort((a, b) => (precedes(a, b) ? -1 : 1));
  if (next) next.focus();
  else current.blur();
}

/** The props that put a text input in the next-field order. */
export const inFieldOrder = (scope: FormScope, path: string) =>
  ({
    ref: (input: TextInput | null) => {
      if (input) scope.inputs.set(path, input);
      else scope.inputs.delete(path);
    },
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => focusAfter(scope, path),
  }) as const;

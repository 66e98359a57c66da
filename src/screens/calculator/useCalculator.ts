import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';

import type { Calculator, Typed } from '@/logic/forms/calculator';
import type { Problems } from '@/logic/forms/problem';
import { formSchema, problemsOf, type Answer } from '@/logic/forms/schemas';
import { snapshot } from '@/logic/forms/snapshot';
import type { CalculatorId } from '@/logic/records/calculation';
import { blankValues, draftOf, keepTyped, useDrafts } from '@/state/drafts';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';

import type { FormScope } from './formScope';

const NO_PROBLEMS: Problems = {};

export interface Session<Inputs, Result> {
  id: CalculatorId;
  scope: FormScope;
  values: Typed<Inputs>;
  /** Null while any field is invalid. */
  answer: Answer<Inputs, Result> | null;
  problems: Problems;
  /** Changes several values, or a list, at once. */
  edit(change: (values: Typed<Inputs>) => Partial<Typed<Inputs>>): void;
  submit(onValid: (answer: Answer<Inputs, Result>) => unknown, onInvalid: () => void): Promise<unknown>;
}

/** A calculator's form, kept as its draft, and the answer for what it holds now. */
export function useCalculator<Inputs, Result>(
  id: CalculatorId,
  calculator: Calculator<Inputs, Result>,
): Session<Inputs, Result> {
  const defaultFees = useStoredSettings((settings) => settings.defaultFees);
  const defaultContracts = useStoredSettings((settings) => settings.defaultContracts);
  const blank = useMemo(
    () => blankValues(id, { defaultFees, defaultContracts }),
    [id, defaultFees, defaultContracts],
  );
  const values = (useDrafts((state) => state.drafts[id]?.values) ?? blank) as Typed<Inputs> & FieldValues;

  const schema = useMemo(() => formSchema(calculator, format.separators), [calculator]);
  const { control, getValues, setValue, subscribe, reset, handleSubmit } = useForm<
    FieldValues,
    unknown,
    Answer<Inputs, Result>
  >({
    defaultValues: values as FieldValues,
    resolver: standardSchemaResolver(schema as z.ZodMiniType<Answer<Inputs, Result>, FieldValues>),
  });
  const [scope] = useState<FormScope>(() => ({
    control: control as FormScope['control'],
    getValues,
    setValue,
    inputs: new Map(),
  }));

  // Typing flows from the form to the draft. Any other change (a reopened record, Reset) flows back.
  const inForm = useRef(values);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: typed }) => {
          const next = snapshot(inForm.current, typed as typeof values);
          if (next === inForm.current) return;
          inForm.current = next;
          keepTyped(id, next);
        },
      }),
    [id, subscribe],
  );
  useLayoutEffect(() => {
    if (inForm.current === values) return;
    inForm.current = values;
    reset(values);
  }, [reset, values]);

  const parsed = useMemo(() => schema.safeParse(values), [schema, values]);
  // An edit goes to the draft, which outlives the form: an Undo can come after the screen has closed.
  const edit = useMemo<Session<Inputs, Result>['edit']>(
    () => (change) => {
      const now = (draftOf(id)?.values ?? inForm.current) as typeof inForm.current;
      keepTyped(id, { ...now, ...change(now) });
    },
    [id],
  );

  return {
    id,
    scope,
    values,
    answer: parsed.data ?? null,
    problems: parsed.error ? problemsOf(parsed.error) : NO_PROBLEMS,
    edit,
    submit: (onValid, onInvalid) => handleSubmit(onValid, onInvalid)(),
  };
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo } from 'react';
import { useForm, useWatch, type FieldValues } from 'react-hook-form';

import type { Answer, Calculator } from '@/logic/forms/calculator';
import type { Typed } from '@/logic/forms/limits';
import { formSchema } from '@/logic/forms/schema';
import { evaluate, type Reading } from '@/logic/forms/typed';
import type { CalculatorId } from '@/logic/records/calculation';
import { linkedRecordId } from '@/logic/records/draft';
import { useDesk } from '@/state/drafts';
import { format } from '@/state/format';
import { formOf } from '@/state/forms';

import type { FormScope } from './formScope';

export interface Session<Inputs, Result> extends Reading<Inputs, Result> {
  id: CalculatorId;
  /** Names the piece of work on show. It changes on Reset, and when other work is opened. */
  draftId: string;
  /** The record that this work is the open form of. */
  recordId: string | null;
  scope: FormScope;
  values: Typed<Inputs>;
  /** Changes several values, or a list, at once. It stays with its piece of work, so an Undo may keep it. */
  edit(change: (values: Typed<Inputs>) => Partial<Typed<Inputs>>): void;
  submit(onValid: (answer: Answer<Inputs, Result>) => unknown, onInvalid: () => void): Promise<unknown>;
}

/** The form of the work that a calculator shows, and the answer for what it holds now. */
export function useCalculator<Inputs, Result>(
  id: CalculatorId,
  calculator: Calculator<Inputs, Result>,
): Session<Inputs, Result> {
  const draftId = useDesk(({ current }) => current[id]);
  const recordId = useDesk(({ drafts }) => linkedRecordId(drafts[draftId]));
  const form = useMemo(() => formOf(id, draftId), [id, draftId]);
  const resolver = useMemo(
    () => standardSchemaResolver(formSchema(calculator, format.separators)),
    [calculator],
  );
  const { handleSubmit } = useForm<FieldValues, unknown, Answer<Inputs, Result>>({
    formControl: form.formControl as never,
    resolver,
  });
  const values = useWatch({ control: form.control }) as Typed<Inputs>;

  const { limits } = calculator;
  const scope = useMemo<FormScope>(
    () => ({
      control: form.control,
      getValues: form.getValues,
      setValue: form.setValue,
      limits,
      inputs: new Map(),
    }),
    [form, limits],
  );
  const edit = useMemo<Session<Inputs, Result>['edit']>(
    () => (change) => form.setValues((now) => ({ ...now, ...change(now as Typed<Inputs>) })),
    [form],
  );

  return {
    ...useMemo(() => evaluate(calculator, values, format.separators), [calculator, values]),
    id,
    draftId,
    recordId,
    scope,
    values,
    edit,
    submit: (onValid, onInvalid) => handleSubmit(onValid, onInvalid)(),
  };
}

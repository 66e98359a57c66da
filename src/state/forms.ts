import { createFormControl, type FieldValues } from 'react-hook-form';

import type { CalculatorId } from '@/logic/records/calculation';

import { desk } from './drafts';

export type Form = ReturnType<typeof createFormControl<FieldValues>>;

const forms = new Map<string, { calculator: CalculatorId; form: Form }>();

/**
 * The one owner of a piece of work's typed text. It outlives its screen, since an Undo can come after that has
 * closed. The draft only persists what the form holds.
 */
export function formOf(calculator: CalculatorId, id: string): Form {
  const known = forms.get(id);
  if (known) return known.form;
  const form = createFormControl<FieldValues>({ defaultValues: desk.valuesOf(calculator, id) });
  form.subscribe({
    formState: { values: true },
    callback: ({ values }) => desk.keep(calculator, id, values),
  });
  forms.set(id, { calculator, form });
  return form;
}

desk.onLoaded((id) => {
  const known = forms.get(id);
  known?.form.setValues(desk.valuesOf(known.calculator, id));
});

desk.state.subscribe(({ drafts, current }) => {
  for (const [id, { calculator }] of forms)
    if (!(id in drafts) && current[calculator] !== id) forms.delete(id);
});

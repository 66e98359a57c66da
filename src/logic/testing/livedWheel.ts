import { playWheel } from '../wheel/calculator';
import { withClosing, withOutcomeKind, withRoll } from '../wheel/closings';
import { AS_NUMBERS, withChange, withEntry, withEntryMoved, withoutEntry } from '../wheel/edits';
import { blankWheel } from '../wheel/inputs';
import { prefill } from '../wheel/nextSteps';
import { plain } from './solving';

const NO_FEE = { fees: null, feeUnit: 'total' } as const;

/** A wheel that is entered step by step with the page's own edits. Each step answers with a new one. */
export function lived(given = {}, today = '2027-06-01') {
  const inputs = { ...blankWheel({ defaultContracts: 1 }), ...given };
  const { cycles } = inputs;
  const { result, problems } = playWheel(inputs);
  const context = { ...AS_NUMBERS, rows: result.rows, today };
  const set = (changes) => lived({ ...inputs, ...changes }, today);
  const to = (entries) => set({ cycles: entries });
  const openAt = (index) => result.open.find((option) => option.index === index);
  return {
    inputs,
    result,
    problems,
    set,
    on: (day) => lived(inputs, day),
    figures: () => plain({ ...result.figures, plan: undefined }),
    add: (type, typed = {}) =>
      to(withEntry(cycles, type, null, { ...prefill(type, inputs, NO_FEE, null), ...typed })),
    close: (index, kind, typed = {}) => to(withClosing(cycles, openAt(index), kind, context, typed)),
    roll: (index, buyback, next) => to(withRoll(cycles, openAt(index), context, buyback, next)),
    mend: (index, typed) => to(withChange(cycles, index, typed)),
    mendOutcome: (index, typed) => {
      const [first, ...others] = cycles[index].outcomes;
      return to(withChange(cycles, index, { outcomes: [{ ...first, ...typed }, ...others] }));
    },
    setKind: (index, kind) => to(withOutcomeKind(cycles, { index, outcome: 0 }, kind, context)),
    remove: (index) => to(withoutEntry(cycles, index, context)),
    move: (from, place) => to(withEntryMoved(cycles, from, place, context)),
  };
}

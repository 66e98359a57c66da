import { useNavigation } from 'expo-router';

import { calculatorIdOf, kindOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import type { Draft } from '@/logic/records/draft';

import { openRecord, resumeWork } from '../calculator/openWork';

/** Opens work from History. A strategy opens over the picker alone, so that calculators never pile up behind Back. */
export function useReopening() {
  const tabs = useNavigation().getParent();

  function makeWayFor(calculator: CalculatorId) {
    const stack = tabs?.getState().routes.find(({ name }) => name === 'strategies')?.state;
    if (kindOf(calculator).kind === 'strategy' && stack?.key && stack.routes.length > 1)
      tabs?.dispatch({ type: 'POP_TO_TOP', target: stack.key });
  }

  return {
    reopen(record: Calculation) {
      makeWayFor(calculatorIdOf(record));
      void openRecord(record);
    },
    resume(draft: Draft) {
      makeWayFor(draft.calculator);
      resumeWork(draft);
    },
  };
}

import { router } from 'expo-router';

import { toast } from '@/components/feedback/toast';
import { calculatorIdOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import type { Draft } from '@/logic/records/draft';
import { desk } from '@/state/drafts';
import { historyStorage } from '@/state/history';
import { CALCULATOR } from '@/wording/calculator';

import { calculatorRoute } from '../shell/routes';

// Each of these goes to a calculator. Unsaved work that was there is set aside, where History lists it.

function goTo(calculator: CalculatorId, otherWorkSetAside: boolean) {
  if (otherWorkSetAside) toast({ text: CALCULATOR.setAside });
  router.navigate(calculatorRoute(calculator), { withAnchor: true });
}

export async function openRecord(listed: Calculation) {
  // Another browser tab may have updated it since the list was read.
  const record = (await historyStorage.find(listed.id).catch(() => null)) ?? listed;
  goTo(calculatorIdOf(record), desk.open(record));
}

export const resumeWork = (draft: Draft) => goTo(draft.calculator, desk.resume(draft));

/** New work, blank or with the inputs that another calculator hands on. */
export const startWork = <Inputs extends object>(calculator: CalculatorId, inputs?: Partial<Inputs>) =>
  goTo(calculator, desk.start(calculator, inputs));

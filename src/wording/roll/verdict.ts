import type { Answer } from '@/logic/forms/calculator';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { RollResult } from '@/logic/roll/calculator';
import type { RollInputs } from '@/logic/roll/inputs';

import { CALCULATOR } from '../calculator';
import { present, type Verdict } from '../report';
import { rollNeeds } from './needs';

export type RollAnswer = Answer<RollInputs, RollResult>;

export const VERDICTS = {
  roll: { word: 'Roll', tone: 'green' },
  hold: { word: 'Hold', tone: 'orange' },
} as const;

/** The two yields, with more decimals where a Hold would otherwise compare a figure with itself. */
function compared(result: RollResult, format: Format, places = 2): [string, string] {
  const [rolled, original] = result.newAnnual
    ? [format.percent(result.newAnnual, places), format.percent(result.origAnnual, places)]
    : [format.money(result.newPerDay, places), format.money(result.origPerDay, places)];
  if (result.verdict === 'hold' && rolled === original && places < 6)
    return compared(result, format, places + 1);
  return [`${rolled} ${result.newAnnual ? 'a year' : 'a day per contract'}`, original];
}

function assumption({ origStrike, newStrike, underlyingPrice }: RollInputs): string | false {
  if (origStrike === null || newStrike === null) return 'Assumes the same strike.';
  return (
    origStrike !== newStrike && underlyingPrice === null && 'Add the price to weigh the change of strike.'
  );
}

function reason({ inputs, result }: RollAnswer, format: Format): Verdict['reason'] {
  if (result.creditSign === -1) return { text: 'Roll costs money', tone: 'red' };
  if (result.creditSign === 0) return { text: 'The roll brings in no credit.', tone: 'primary' };
  const [rolled, original] = compared(result, format);
  const against = result.verdict === 'hold' ? 'less than' : 'at least';
  const text = `The roll yields ${rolled}, ${against} the original trade’s ${original}.`;
  return { text: present(text, assumption(inputs)).join(' '), tone: 'primary' };
}

export function wordedVerdict(answer: RollAnswer | null, format: Format): Verdict {
  if (answer?.result.verdict) return { ...VERDICTS[answer.result.verdict], reason: reason(answer, format) };
  const text = answer ? `The verdict needs the ${rollNeeds(answer.inputs).verdict}.` : CALCULATOR.fixFirst;
  return { word: NO_FIGURE, tone: 'secondary', reason: { text, tone: 'secondary' } };
}

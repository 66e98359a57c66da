import { optionOf, type Action, type WheelEvent } from '@/logic/wheel/events';

const NAMES: Record<Action, string> = {
  basis: 'Paid for shares',
  otherFees: 'Other fees',
  soldToOpen: 'sold',
  boughtToOpen: 'bought',
  boughtToClose: 'Bought back',
  soldToClose: 'Sold again',
  expired: 'Expired',
  assigned: 'Assigned',
  exercised: 'Exercised',
  dividend: 'Dividend',
  purchase: 'Shares bought',
  sale: 'Shares sold',
  split: 'Split',
  cash: 'Other cash',
  event: 'Not modelled',
};

/** What happened, in a word or two: "Put sold", "Called away". */
export function actionName(event: WheelEvent): string {
  const { action } = event;
  const call = optionOf(event)?.type === 'call';
  if (action === 'soldToOpen' || action === 'boughtToOpen')
    return `${call ? 'Call' : 'Put'} ${NAMES[action]}`;
  return action === 'assigned' && call ? 'Called away' : NAMES[action];
}

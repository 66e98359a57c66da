import type { Story } from './order';

/** No shares were traded, and a bought option of its type stood beside each sold one. */
export function onlySpreads({ steps, heldBefore }: Story): boolean {
  if (heldBefore !== 0 || steps.some(({ option, action }) => !option && action === 'trade')) return false;
  const openings = steps.filter(({ action, note }) => action === 'open' && !note);
  const hedged = new Set(
    openings.filter(({ quantity }) => quantity > 0).map(({ date, option }) => `${date} ${option!.type}`),
  );
  const bought = { put: 0, call: 0 };
  return steps.every(({ action, option, opening, quantity, date, note }) => {
    if (option && (opening ?? { quantity }).quantity > 0 && action !== 'cash')
      bought[option.type] += quantity;
    if (action !== 'open' || quantity > 0 || note) return true;
    return bought[option!.type] > 0 || hedged.has(`${date} ${option!.type}`);
  });
}

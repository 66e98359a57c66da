import type { Strategy } from '../strategy';

export const cashSecuredPut: Strategy<'cash-secured-put'> = {
  id: 'cash-secured-put',
  name: 'Cash-secured put',
  whenUsed: 'Get paid to wait for a lower entry price',
  help: 'You sell a put and set aside the cash to buy the shares at the strike. The return is measured on that cash. You keep the premium if the price ends above the strike.',
  legs: [{ role: 'shortPut', sketch: [98, 13] }],
  capital: 'strike',
};

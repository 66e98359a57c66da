import type { Amount } from '../numbers/decimal';

export type BoxProblem =
  | { code: 'premiumAboveWidth'; width: Amount }
  | { code: 'looksLikePoints' | 'looksLikeCurrency' | 'rateTooLarge' | 'feesAbovePremium' };

import type { FeeUnit } from '@/logic/forms/fees';
import type { Format } from '@/logic/numbers/format';

export const FEE_UNIT: { label: string; options: { value: FeeUnit; label: string }[] } = {
  label: 'How fees are entered',
  options: [
    { value: 'total', label: 'Total' },
    { value: 'perContract', label: 'Per contract' },
  ],
};

export const feesField = (unit: FeeUnit, { currency }: Format) => ({
  label: 'Fees',
  hint: `${currency} ${unit === 'total' ? 'total' : 'a contract, each leg'}`,
});

export const defaultFeesField = (unit: FeeUnit) => ({
  label: 'Default fees',
  hint: unit === 'total' ? 'Total for the trade' : 'A contract, each leg',
});

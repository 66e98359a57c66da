import type { Href } from 'expo-router';

import type { CalculatorId } from '@/logic/records/calculation';

export const calculatorRoute = (id: CalculatorId): Href =>
  id === 'roll' || id === 'box' || id === 'sizing' ? `/${id}` : `/strategies/${id}`;

import { Redirect, useLocalSearchParams } from 'expo-router';

import { findStrategy } from '@/logic/strategies/catalog';

import { StrategyScreen } from './StrategyScreen';

export function StrategyRoute() {
  const strategy = findStrategy(useLocalSearchParams<{ id: string }>().id);
  return strategy ? (
    <StrategyScreen key={strategy.id} strategy={strategy} />
  ) : (
    <Redirect href="/strategies" />
  );
}

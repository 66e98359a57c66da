export { StrategyRoute as default } from '@/screens/strategies/StrategyRoute';

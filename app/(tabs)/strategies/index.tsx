export { StrategyPicker as default } from '@/screens/strategies/StrategyPicker';

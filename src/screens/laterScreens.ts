// All that the first screen can do without. In a browser this file and all that only it imports are a second download.

export { ToastHost } from '@/components/feedback/toast';
export { desk } from '@/state/drafts';
export { loadWork } from '@/state/loadWork';

export { BoxScreen } from './box/BoxScreen';
export { CsvScreen } from './history/CsvScreen';
export { HistoryScreen } from './history/HistoryScreen';
export { ImportScreen } from './import/ImportScreen';
export { IncomeScreen } from './myWheels/IncomeScreen';
export { MyWheelsScreen } from './myWheels/MyWheelsScreen';
export { WheelsCard } from './myWheels/WheelsCard';
export { RollScreen } from './roll/RollScreen';
export { FeedbackScreen } from './settings/FeedbackScreen';
export { SettingsHome } from './settings/SettingsHome';
export { YourDataScreen } from './settings/YourDataScreen';
export { AdArea } from './shell/AdArea';
export { SizingScreen } from './sizing/SizingScreen';
export { StrategyRoute } from './strategies/StrategyRoute';
export { WheelScreen } from './wheel/WheelScreen';

export { TabStack as default } from '@/screens/shell/TabStack';

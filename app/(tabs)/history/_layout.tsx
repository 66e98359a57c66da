export { TabStack as default } from '@/screens/shell/TabStack';

export const unstable_settings = { anchor: 'index' };

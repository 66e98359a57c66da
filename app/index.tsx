export { StartRedirect as default } from '@/screens/shell/StartRedirect';

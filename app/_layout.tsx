export { AppRoot as default } from '@/screens/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/CrashScreen';

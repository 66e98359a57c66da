export { SettingsHome as default } from '@/screens/settings/SettingsHome';

export { CsvScreen as default } from '@/screens/history/CsvScreen';

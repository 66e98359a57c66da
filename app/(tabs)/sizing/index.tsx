export { SizingScreen as default } from '@/screens/sizing/SizingScreen';

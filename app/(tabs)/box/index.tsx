export { BoxScreen as default } from '@/screens/box/BoxScreen';

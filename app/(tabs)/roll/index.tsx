export { RollScreen as default } from '@/screens/roll/RollScreen';

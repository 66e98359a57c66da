export { WheelScreen as default } from '@/screens/wheel/WheelScreen';

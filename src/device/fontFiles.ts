import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { FONT_NAMES } from '@/theme/type';

export const FONT_FILES = {
  [FONT_NAMES.regular]: Inter_400Regular,
  [FONT_NAMES.semibold]: Inter_600SemiBold,
  [FONT_NAMES.bold]: Inter_700Bold,
  [FONT_NAMES.heavy]: Inter_800ExtraBold,
};

export const ICON_FONT = Ionicons.font;

import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

const FONT_SOURCES = {
  DMMono_500Medium,
  DMSans_800ExtraBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Also returns true after a load error, so that the app starts with the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || Boolean(error);
}

// One import per weight and per icon set: the packages' roots bundle them all.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './fonts';

export const fontFiles = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.semiBold]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  [fonts.extraBold]: Figtree_800ExtraBold,
  ...Ionicons.font,
};

import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { FONT_FAMILIES } from './typography';

/** The bundled fonts, in the form that expo-font's `useFonts` takes. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_800ExtraBold,
  [FONT_FAMILIES.routeCode]: AtkinsonHyperlegibleNext_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

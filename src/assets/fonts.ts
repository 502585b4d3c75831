import {Nunito_500Medium} from '@expo-google-fonts/nunito/500Medium';
import {Nunito_700Bold} from '@expo-google-fonts/nunito/700Bold';
import {Nunito_800ExtraBold} from '@expo-google-fonts/nunito/800ExtraBold';
import {fontFamilies} from '../theme';

export const fontAssets = {
  [fontFamilies.medium]: Nunito_500Medium,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.extraBold]: Nunito_800ExtraBold,
};

import {Lexend_400Regular} from '@expo-google-fonts/lexend/400Regular';
import {Lexend_600SemiBold} from '@expo-google-fonts/lexend/600SemiBold';
import {NotoSansSC_500Medium} from '@expo-google-fonts/noto-sans-sc/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import {loadAsync} from 'expo-font';
import {fonts} from './tokens.js';

export const loadFonts = () =>
  loadAsync({
    [fonts.regular]: Lexend_400Regular,
    [fonts.bold]: Lexend_600SemiBold,
    [fonts.chinese]: NotoSansSC_500Medium,
    ...Ionicons.font,
  });

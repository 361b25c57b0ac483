import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';

export const FONT_ASSETS = { Urbanist_500Medium, Urbanist_600SemiBold, Urbanist_700Bold };

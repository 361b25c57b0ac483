export const FONT_ASSETS = {
  Urbanist_500Medium: require('../../assets/fonts/Urbanist_500Medium.ttf'),
  Urbanist_600SemiBold: require('../../assets/fonts/Urbanist_600SemiBold.ttf'),
  Urbanist_700Bold: require('../../assets/fonts/Urbanist_700Bold.ttf'),
};

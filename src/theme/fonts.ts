/** Keyed by the `fontFamily` under which expo-font registers each file. */
export const FONT_ASSETS = {
  'Montserrat-Regular': require('../../assets/fonts/Montserrat-Regular.ttf'),
  'Montserrat-Medium': require('../../assets/fonts/Montserrat-Medium.ttf'),
  'Montserrat-SemiBold': require('../../assets/fonts/Montserrat-SemiBold.ttf'),
  'Montserrat-ExtraBold': require('../../assets/fonts/Montserrat-ExtraBold.ttf'),
  'NotoSansKR-Regular': require('../../assets/fonts/NotoSansKR-Regular.ttf'),
  'NotoSansKR-SemiBold': require('../../assets/fonts/NotoSansKR-SemiBold.ttf'),
  'GowunBatang-Regular': require('../../assets/fonts/GowunBatang-Regular.ttf'),
};

export type FontFamily = keyof typeof FONT_ASSETS;

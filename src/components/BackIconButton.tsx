import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';

/** Goes back, or to Home when a deep link opened the screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Place it inside the gutters: its chevron aligns with the content below. */
export function BackIconButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={26}
      label={t('back')}
      onPress={navigateBack}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -15 },
});

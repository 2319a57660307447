import { ActivityIndicator, StyleSheet } from 'react-native';

import { TextRow } from '../../components/Rows';
import { colors, sizes } from '../../theme/tokens';

interface UnavailableVoiceRowProps {
  label: string;
  caption: string;
  isLoading: boolean;
}

export function UnavailableVoiceRow({ label, caption, isLoading }: UnavailableVoiceRowProps) {
  return (
    <TextRow
      role="radio"
      aria-checked={false}
      aria-disabled
      label={label}
      labelColor="textSecondary"
      caption={caption}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
      )}
    </TextRow>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowContainer } from '../../components/Rows';
import { layoutStyles } from '../../components/layoutStyles';
import { colors, sizes } from '../../theme/tokens';

interface UnavailableVoiceRowProps {
  label: string;
  caption: string;
  isLoading: boolean;
}

/** Not a disabled `SelectableRow`, whose dimming would make the reason in its caption unreadable. */
export function UnavailableVoiceRow({ label, caption, isLoading }: UnavailableVoiceRowProps) {
  return (
    <RowContainer accessible role="radio" aria-checked={false} aria-disabled style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  spinner: { width: sizes.touchTarget },
});

import { StyleSheet } from 'react-native';

import { space } from '../theme/tokens';
import { AppText, type AppTextProps } from './AppText';

/** The sentence-case label above a group of rows, with its margins. */
export function SectionHeading({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      style={[styles.heading, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.gutter + space.xs, marginBottom: space.sm },
});

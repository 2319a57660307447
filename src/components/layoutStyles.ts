import { StyleSheet } from 'react-native';

import { colors, sizes, space } from '../theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The content column: side gutters, and centred on a wide screen. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  hairline: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  /** Covers the parent and lets touches through. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

import { StyleSheet, View } from 'react-native';

import type { SceneName } from '../../theme/scenes';
import { colors, radii } from '../../theme/tokens';
import { layoutStyles } from '../layoutStyles';
import { useIsShortScreen } from '../useIsShortScreen';
import { ARTWORK_WIDTH, BAND_BOTTOM_Y, BAND_TOP_Y } from './geometry';
import { LandscapeArtwork } from './LandscapeArtwork';

/** The share of the picture's height that is above the sun. */
const SKY_SHARE = 0.24;

/** A still, round picture for empty and error states. */
export function RoundLandscape({ scene = 'home' }: { scene?: SceneName }) {
  const size = useIsShortScreen() ? 140 : 200;
  return (
    <View aria-hidden style={[styles.picture, { width: size, height: size }]}>
      <LandscapeArtwork
        sceneName={scene}
        width={size}
        y={size * SKY_SHARE}
        height={(size * (BAND_BOTTOM_Y - BAND_TOP_Y)) / ARTWORK_WIDTH}
        showsTrail
      />
      <View style={[layoutStyles.overlay, styles.outline]} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.full, overflow: 'hidden' },
  outline: { borderRadius: radii.full, borderWidth: 1, borderColor: colors.outline },
});

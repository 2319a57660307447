import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { colors, radii } from '../../theme/tokens';
import { THUMBNAIL_SIZE } from '../../walk/routeThumbnail';

const TILE_SIZE = 52;
/** In path units. */
const MARGIN = 26;
const VIEW_BOX_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;

/** Draws a walk's `routeThumbnail`, or footprints when it has none. */
export function RouteThumbnail({ path }: { path: string | null }) {
  return (
    <View aria-hidden style={styles.tile}>
      {path === null ? (
        <Icon icon={Footprints} color="textSecondary" size={22} />
      ) : (
        <Svg
          width={TILE_SIZE}
          height={TILE_SIZE}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});

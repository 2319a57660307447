import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { scenes, type SceneName } from '../../theme/scenes';
import { colors, durationsMs, space } from '../../theme/tokens';
import { CrossFade } from '../CrossFade';
import { layoutStyles } from '../layoutStyles';
import { useScreenInsets } from '../useScreenInsets';
import { ARTWORK_WIDTH, BAND_BOTTOM_Y, BAND_TOP_Y } from './geometry';
import { LandscapeArtwork, type BandLayout } from './LandscapeArtwork';

const BAND_ASPECT = (BAND_BOTTOM_Y - BAND_TOP_Y) / ARTWORK_WIDTH;
/** The share of its full height that the ridge band keeps on a short phone or with large text. */
const MIN_BAND_SHARE = 0.55;
const HEADER_BAND_SHARE = 0.85;
/** The band takes free height before the sky does. */
const BAND_FLEX_GROW = 1000;

interface BackdropProps {
  /** A change of scene cross-fades. */
  scene: SceneName;
  band: BandLayout | null;
  showsTrail?: boolean;
}

function Backdrop({ scene, band, showsTrail }: BackdropProps) {
  // A screen beneath another one can be laid out with no width.
  if (!band?.width) return null;
  return (
    <View aria-hidden style={layoutStyles.overlay}>
      <CrossFade
        value={scene}
        durationMs={durationsMs.scene}
        isOpaque
        layerStyle={layoutStyles.overlay}
        renderValue={(sceneName) => (
          <LandscapeArtwork
            sceneName={sceneName}
            width={band.width}
            y={band.y}
            height={band.height}
            showsTrail={showsTrail}
            driftsMist
          />
        )}
      />
    </View>
  );
}

interface LandscapeScreenProps extends Omit<BackdropProps, 'band'> {
  /** Content above the ridges, in a column that takes the remaining height. */
  sky?: ReactNode;
  /** Content below the ridges. The taller it is, the farther the landscape moves up. */
  children?: ReactNode;
  /** Darkens the landscape, from 0 to 1. */
  dimming?: number;
}

/** A whole screen, with safe areas and gutters. The ridges shrink first; then the screen scrolls. */
export function LandscapeScreen({
  scene,
  showsTrail,
  sky,
  children,
  dimming = 0,
}: LandscapeScreenProps) {
  const insets = useScreenInsets();
  const bandHeight = useWindowDimensions().width * BAND_ASPECT;
  const [skyHeight, setSkyHeight] = useState(0);
  const [band, setBand] = useState<LayoutRectangle | null>(null);
  const { skyTop, ground } = scenes[scene];

  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        bounces={false}
        overScrollMode="never"
        style={{ backgroundColor: ground }}
        contentContainerStyle={styles.grow}
      >
        <Backdrop scene={scene} band={band && { ...band, y: skyHeight }} showsTrail={showsTrail} />
        {dimming > 0 && (
          <View style={[layoutStyles.overlay, styles.dimmer, { opacity: dimming }]} />
        )}
        <View
          onLayout={(event) => setSkyHeight(event.nativeEvent.layout.height)}
          style={[layoutStyles.column, styles.sky, { paddingTop: insets.top }]}
        >
          {sky}
        </View>
        <View
          testID="ridge-band"
          onLayout={(event) => setBand(event.nativeEvent.layout)}
          style={{
            flexGrow: BAND_FLEX_GROW,
            height: bandHeight * MIN_BAND_SHARE,
            maxHeight: bandHeight,
          }}
        />
        <View style={[layoutStyles.column, { paddingBottom: insets.bottom }]}>{children}</View>
      </ScrollView>
      {/* Keeps the status bar legible when large text scrolls beneath it. */}
      <LinearGradient
        colors={[skyTop, `${skyTop}00`]}
        locations={[0.25, 1]}
        style={[styles.statusBarFade, { height: insets.top }]}
      />
    </View>
  );
}

interface LandscapeHeaderProps {
  scene: SceneName;
  /** Content above the ridges. It gets the top inset and the gutters. */
  children: ReactNode;
}

/** The first child of a scroll view without padding. Its bottom fades into `colors.background`. */
export function LandscapeHeader({ scene, children }: LandscapeHeaderProps) {
  const insets = useScreenInsets();
  const { width } = useWindowDimensions();
  const bandHeight = width * BAND_ASPECT;
  const [skyHeight, setSkyHeight] = useState(0);

  return (
    <View>
      <Backdrop
        scene={scene}
        band={skyHeight > 0 ? { width, y: skyHeight, height: bandHeight } : null}
      />
      <View
        onLayout={(event) => setSkyHeight(event.nativeEvent.layout.height)}
        style={[layoutStyles.column, styles.headerSky, { paddingTop: insets.top }]}
      >
        {children}
      </View>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.3, 0.98]}
        // The overlap hides the backdrop's antialiased bottom edge.
        style={{ height: bandHeight * HEADER_BAND_SHARE, marginBottom: -1 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  sky: { flexGrow: 1, paddingBottom: space.gutter },
  headerSky: { paddingBottom: space.lg },
  statusBarFade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  dimmer: { backgroundColor: colors.background },
});

import { LinearGradient as GradientView } from 'expo-linear-gradient';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { mixColors, scenes, type Scene, type SceneName } from '../../theme/scenes';
import { colors } from '../../theme/tokens';
import { layoutStyles } from '../layoutStyles';
import {
  ARTWORK_WIDTH,
  BAND_BOTTOM_Y,
  BAND_TOP_Y,
  HORIZON_Y,
  RIDGES,
  STARS,
  SUN,
  TRAIL,
  type Ridge,
} from './geometry';
import { DRIFT_DISTANCE, MistBands, MistDrift } from './Mist';
import { getMistColor, RidgeLayer } from './RidgeLayer';

const RIDGES_BEHIND_MIST = RIDGES.slice(0, 3);
const RIDGES_BEFORE_MIST = RIDGES.slice(3);
const NEAREST_GROUND_MIX = Math.max(...RIDGES.map((ridge) => ridge.groundMix));
/** The nearest ridge reaches the ground colour this far below the band, in artwork units. */
const GROUND_FADE = 24;

/** The position of the ridge band inside the artwork's parent, in points. */
export interface BandLayout {
  width: number;
  y: number;
  height: number;
}

interface LandscapeArtworkProps extends BandLayout {
  sceneName: SceneName;
  showsTrail?: boolean;
  /** Drifting mist requires the application and navigation contexts. */
  driftsMist?: boolean;
}

/** Fills its parent. In a band shorter than the artwork's, the nearer ridges move up. */
export const LandscapeArtwork = memo(function LandscapeArtwork({
  sceneName,
  width,
  y,
  height,
  showsTrail = false,
  driftsMist = false,
}: LandscapeArtworkProps) {
  const scene = scenes[sceneName];
  const scale = width / ARTWORK_WIDTH;
  const parentTopY = BAND_TOP_Y - y / scale;
  const missingHeight = BAND_BOTTOM_Y - BAND_TOP_Y - height / scale;
  // A short band means that text fills the sky, so the pale part of the gradient shrinks with it.
  const bandShare = 1 - missingHeight / (BAND_BOTTOM_Y - BAND_TOP_Y);
  const bandBottomY = BAND_BOTTOM_Y - missingHeight;
  const groundY = bandBottomY + GROUND_FADE;

  function renderRidge(ridge: Ridge) {
    const lift = (missingHeight * ridge.groundMix) / NEAREST_GROUND_MIX;
    // Only the nearest ridge reaches the layer's edge, where antialiasing would blend a paler one in.
    const bottomY = ridge.groundMix === NEAREST_GROUND_MIX ? groundY : bandBottomY;
    return (
      <RidgeLayer key={ridge.topY} ridge={ridge} scene={scene} lift={lift} bottomY={bottomY} />
    );
  }

  /** Each layer is only as tall as its content, since Android rasterises an Svg at full size. */
  function renderLayer(topY: number, bottomY: number, content: ReactNode, overhang = 0) {
    return (
      <Svg
        width={width + 2 * overhang}
        height={(bottomY - topY) * scale}
        viewBox={`${-overhang / scale} ${topY} ${(width + 2 * overhang) / scale} ${bottomY - topY}`}
        style={{ position: 'absolute', left: -overhang, top: (topY - parentTopY) * scale }}
      >
        {content}
      </Svg>
    );
  }

  const mistBands = <MistBands scene={scene} lift={missingHeight / 2} />;
  const mist = renderLayer(BAND_TOP_Y, bandBottomY, mistBands, DRIFT_DISTANCE);

  return (
    <View style={[layoutStyles.overlay, styles.clip, { backgroundColor: scene.ground }]}>
      <GradientView
        colors={[
          scene.skyTop,
          scene.skyMiddle,
          mixColors(scene.skyMiddle, scene.horizon, 0.42),
          scene.horizon,
        ]}
        locations={[0, 1 - 0.38 * bandShare, 1 - 0.16 * bandShare, 1]}
        style={{ height: (HORIZON_Y - parentTopY) * scale }}
      />
      {renderLayer(
        parentTopY,
        bandBottomY,
        <>
          <Sky scene={scene} topY={parentTopY} />
          {RIDGES_BEHIND_MIST.map(renderRidge)}
        </>,
      )}
      {driftsMist ? <MistDrift>{mist}</MistDrift> : mist}
      {renderLayer(BAND_TOP_Y - missingHeight, groundY, RIDGES_BEFORE_MIST.map(renderRidge))}
      {showsTrail &&
        renderLayer(
          TRAIL.topY - missingHeight,
          TRAIL.bottomY - missingHeight,
          <Trail scene={scene} lift={missingHeight} />,
        )}
    </View>
  );
});

function Sky({ scene, topY }: { scene: Scene; topY: number }) {
  const glowId = useId();
  const starSpread = (BAND_TOP_Y - topY) / BAND_TOP_Y;
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={scene.sun} stopOpacity={0.62} />
          <Stop offset={0.22} stopColor={scene.horizon} stopOpacity={0.3} />
          <Stop offset={0.6} stopColor={scene.horizon} stopOpacity={0.11} />
          <Stop offset={1} stopColor={scene.horizon} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {STARS.map(([x, y, radius, opacity], index) => (
        <Circle
          key={index}
          cx={x}
          cy={topY + y * starSpread}
          r={radius}
          fill={colors.text}
          fillOpacity={opacity}
        />
      ))}
      <Circle cx={SUN.x} cy={SUN.y} r={SUN.glowRadius} fill={`url(#${glowId})`} />
      <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius} fill={scene.sun} />
    </>
  );
}

function Trail({ scene, lift }: { scene: Scene; lift: number }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={getMistColor(scene)} stopOpacity={0.64} />
          <Stop offset={0.26} stopColor={getMistColor(scene)} stopOpacity={0.2} />
          <Stop offset={0.87} stopColor={scene.farRidge} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={TRAIL.path} fill={`url(#${gradientId})`} transform={`translate(0 ${-lift})`} />
    </>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});

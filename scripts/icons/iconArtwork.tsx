import { useId, type ReactElement, type ReactNode } from 'react';

import {
  ARTWORK_WIDTH,
  FIR,
  getRidgePath,
  HORIZON_Y,
  RIDGES,
  SUN,
  TRAIL,
  type Ridge,
} from '../../src/components/landscape/geometry';
import { mixColors, scenes } from '../../src/theme/scenes';

const scene = scenes.home;
const MIST_COLOR = mixColors(scene.farRidge, scene.horizon, 0.55);

/** The square of the landscape that an icon shows, in artwork units. */
const CROP = { centerX: ARTWORK_WIDTH / 2, centerY: 524, size: ARTWORK_WIDTH };
/** The nearest ridge moves up this far, so that the sun and the trail fit in one square. */
const MAX_LIFT = 44;
const NEAREST_GROUND_MIX = Math.max(...RIDGES.map((ridge) => ridge.groundMix));
/** The sun and the trail are centred and larger than in the app, to stay legible at 40 px. */
const ICON_SUN = { x: CROP.centerX, y: SUN.y - 22, radius: SUN.radius * 2.5 };
const TRAIL_TIP = { x: 226, y: 612 };
const TRAIL_TRANSFORM = `translate(${CROP.centerX + 8} ${TRAIL_TIP.y - MAX_LIFT - 1}) scale(1.6) translate(${-TRAIL_TIP.x} ${-TRAIL_TIP.y})`;
/** Each ridge has a mirrored copy on either side, for an image that is wider than `CROP`. */
const RIDGE_TRANSFORMS = [
  'scale(-1 1)',
  `translate(${2 * ARTWORK_WIDTH} 0) scale(-1 1)`,
  'scale(1)',
];
const FILL_BOTTOM_Y = TRAIL.bottomY + MAX_LIFT;

function getLiftTransform(share: number): string {
  return `translate(0 ${-MAX_LIFT * share})`;
}

/** `cropShare` is the share of the image's width that `CROP` covers. */
function Canvas({ cropShare, children }: { cropShare: number; children: ReactNode }) {
  const size = CROP.size / cropShare;
  const viewBox = [CROP.centerX - size / 2, CROP.centerY - size / 2, size, size].join(' ');
  return (
    <svg xmlns="http://www.w3.org/2000/svg" width={1024} height={1024} viewBox={viewBox}>
      {children}
    </svg>
  );
}

interface VerticalGradientProps {
  id: string;
  topY: number;
  bottomY: number;
  /** Evenly spaced from `topY` to `bottomY`. */
  colors: string[];
}

function VerticalGradient({ id, topY, bottomY, colors }: VerticalGradientProps) {
  return (
    <linearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={topY} y2={bottomY}>
      {colors.map((color, index) => (
        <stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
      ))}
    </linearGradient>
  );
}

function RidgeShape({ ridge }: { ridge: Ridge }) {
  const id = useId();
  const topColor = mixColors(scene.farRidge, scene.ground, ridge.groundMix);
  const baseColor =
    ridge.mistMix === null ? scene.ground : mixColors(topColor, MIST_COLOR, ridge.mistMix);
  return (
    <g transform={getLiftTransform(ridge.groundMix / NEAREST_GROUND_MIX)}>
      <VerticalGradient
        id={id}
        topY={ridge.topY}
        bottomY={ridge.baseY}
        colors={[topColor, baseColor]}
      />
      {ridge.firs.map(({ x, topY, height }) => (
        <path
          key={x}
          d={FIR.path}
          fill={topColor}
          transform={`translate(${x} ${topY}) scale(${height / FIR.height})`}
        />
      ))}
      <path d={getRidgePath(ridge, FILL_BOTTOM_Y)} fill={`url(#${id})`} />
    </g>
  );
}

function Scenery() {
  return (
    <>
      <VerticalGradient
        id="sky"
        topY={CROP.centerY - CROP.size * 0.62}
        bottomY={HORIZON_Y}
        colors={[
          mixColors(scene.skyTop, scene.skyMiddle, 0.5),
          scene.skyMiddle,
          mixColors(scene.skyMiddle, scene.horizon, 0.42),
          scene.horizon,
        ]}
      />
      <radialGradient id="glow">
        <stop offset={0.2} stopColor={scene.sun} stopOpacity={0.5} />
        <stop offset={0.5} stopColor={scene.horizon} stopOpacity={0.18} />
        <stop offset={1} stopColor={scene.horizon} stopOpacity={0} />
      </radialGradient>
      <VerticalGradient
        id="trail"
        topY={TRAIL.topY}
        bottomY={TRAIL.topY + 150}
        colors={[scene.sun, scene.horizon, scene.farRidge, scene.skyMiddle]}
      />
      <rect x="-50%" width="200%" height={FILL_BOTTOM_Y} fill="url(#sky)" />
      <circle cx={ICON_SUN.x} cy={ICON_SUN.y} r={ICON_SUN.radius * 3} fill="url(#glow)" />
      <circle cx={ICON_SUN.x} cy={ICON_SUN.y} r={ICON_SUN.radius} fill={scene.sun} />
      {RIDGES.map((ridge) =>
        RIDGE_TRANSFORMS.map((transform) => (
          <g key={transform} transform={transform}>
            <RidgeShape ridge={ridge} />
          </g>
        )),
      )}
      <path d={TRAIL.path} fill="url(#trail)" transform={TRAIL_TRANSFORM} />
    </>
  );
}

/** Fills the whole image. */
export function drawScenery(cropShare: number): ReactElement {
  return (
    <Canvas cropShare={cropShare}>
      <Scenery />
    </Canvas>
  );
}

function CropCircle() {
  return <circle cx={CROP.centerX} cy={CROP.centerY} r={CROP.size / 2} />;
}

/** A disc on a transparent background. */
export function drawRoundScenery(cropShare: number): ReactElement {
  return (
    <Canvas cropShare={cropShare}>
      <clipPath id="disc">
        <CropCircle />
      </clipPath>
      <g clipPath="url(#disc)">
        <Scenery />
      </g>
      <g fill="none" stroke={mixColors(scene.ground, scene.farRidge, 0.6)} strokeWidth={2.5}>
        <CropCircle />
      </g>
    </Canvas>
  );
}

/** White on transparent: the sun above the ground, with the trail cut out of the ground. */
export function drawSilhouette(cropShare: number): ReactElement {
  const groundPath = RIDGES.slice(-1)
    .map((ridge) => getRidgePath(ridge, FILL_BOTTOM_Y))
    .join('');
  return (
    <Canvas cropShare={cropShare}>
      <mask id="silhouette">
        <circle cx={ICON_SUN.x} cy={ICON_SUN.y} r={ICON_SUN.radius * 1.5} fill="white" />
        <path d={groundPath} fill="white" transform={getLiftTransform(1)} />
        <path
          d={TRAIL.path}
          fill="black"
          stroke="black"
          strokeWidth={8}
          transform={TRAIL_TRANSFORM}
        />
      </mask>
      <g fill="white" mask="url(#silhouette)">
        <CropCircle />
      </g>
    </Canvas>
  );
}
